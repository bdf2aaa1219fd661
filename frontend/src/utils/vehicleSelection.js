/** Returns the vehicle with `selectedId`, or else the default one. */
export function findSelectedVehicle(vehicles, selectedId) {
  return (
    vehicles?.find((vehicle) => vehicle.id === selectedId) ??
    vehicles?.find((vehicle) => vehicle.isDefault)
  );
}
