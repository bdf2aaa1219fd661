import RateJobScreen from './RateJobScreen';

export const reviewRoutes = { RateJob: RateJobScreen };
