import type { ParamListBase } from '@react-navigation/native';

/** Maps each screen's name to its parameters. React Navigation does not accept an interface. */
export type ParamList<Routes extends ParamListBase> = Routes;
