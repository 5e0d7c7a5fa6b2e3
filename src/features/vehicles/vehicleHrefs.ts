export function getVehicleHref(vehicleId: string): string {
  return `/vehicle?id=${encodeURIComponent(vehicleId)}`;
}
