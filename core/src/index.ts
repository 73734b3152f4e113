export { parseAmount } from './money';
