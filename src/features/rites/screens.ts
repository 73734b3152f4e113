export { CounterScreen } from './counter/counter-screen';
export { RiteScreen } from './rite-screen';
export { RitesScreen } from './rites-screen';
