export {
  advanceSacrifice,
  createSacrificeOrder,
  MAX_ANIMAL_COUNT,
  NOTE_SCHEMAS,
  PRICE_RANGE,
  saveAnimalPrice,
  selectionSchema,
} from './calls';
export { getEidDate, getQurbanYear } from './eid';
export {
  ANIMALS,
  getNextSacrificeStatuses,
  isQuoteCurrent,
  isSacrificePayable,
  quoteSacrifice,
  SACRIFICE_KINDS,
} from './order';
export type { Animal, AnimalPrice, SacrificeOrder, SacrificeSelection } from './order';
