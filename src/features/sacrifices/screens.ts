export { SacrificeOrderScreen } from './sacrifice-order-screen';
export { SacrificeScreen } from './sacrifice-screen';
export { StaffAnimalsScreen } from './staff-animals-screen';
export { StaffSacrificesScreen } from './staff-sacrifices-screen';
