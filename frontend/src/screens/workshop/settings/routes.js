import TeamScreen from './TeamScreen';
import WorkshopSettingsScreen from './WorkshopSettingsScreen';

export const settingsRoutes = { WorkshopSettings: WorkshopSettingsScreen, Team: TeamScreen };
