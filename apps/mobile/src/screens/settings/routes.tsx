export type UpgradeReason = 'boxLimit' | 'monthlyLimit' | 'branding' | 'analytics' | 'apiAccess';

export type SettingsRouteParams = {
  Plans: { reason: UpgradeReason } | undefined;
};

export const settingsRoutes = <></>;
