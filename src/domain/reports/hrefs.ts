import type { VehicleYearKey } from '../vehicles/vehicleYear';

export function buildVehicleYearHref({ vehicleId, year }: VehicleYearKey): string {
  return `/vehicle-year?vehicleId=${encodeURIComponent(vehicleId)}&year=${year}`;
}

export function buildBusinessYearHref(businessId: string, year: number): string {
  return `/business-year?businessId=${encodeURIComponent(businessId)}&year=${year}`;
}

export function buildMileageRatesHref(year: number): string {
  return `/mileage-rates?year=${year}`;
}

export function buildRecordHref(recordType: 'item' | 'trip', id: string): string {
  return `/${recordType}?id=${encodeURIComponent(id)}`;
}
