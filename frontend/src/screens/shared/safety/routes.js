import SafetyScreen from './SafetyScreen';

export const safetyRoutes = { Safety: SafetyScreen };
