export function getVehicleHref(vehicleId: string): string {
  return `/vehicle?id=${encodeURIComponent(vehicleId)}`;
}

export function getVehicleYearHref(vehicleId: string, year: number): string {
  return `/vehicle-year?vehicleId=${encodeURIComponent(vehicleId)}&year=${year}`;
}
