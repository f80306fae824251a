export type ScreenParams = {
  Dashboard: undefined;
  Appliances: undefined;
  Live: undefined;
  Alerts: undefined;
  Team: undefined;
  Settings: undefined;
  SignIn: undefined;
  CreateOrganisation: undefined;
  Invite: undefined;
  ApplianceDetail: { applianceId: string };
  ApplianceEdit: { applianceId?: string } | undefined;
  AppliancePause: { applianceId: string };
  Tariff: { firstRun?: boolean } | undefined;
  TariffEdit: { validFrom: string };
  Sites: undefined;
  SiteEdit: { siteId?: string } | undefined;
  FeedKeys: undefined;
  Reports: { applianceId?: string } | undefined;
  Sensors: undefined;
  SensorEdit: { sensorKey: number };
  ConnectSensors: undefined;
  Savings: undefined;
  AllSites: undefined;
};

export type ScreenName = keyof ScreenParams;

export type Destination = {
  [Name in ScreenName]: { name: Name; params?: ScreenParams[Name] };
}[ScreenName];

export const tabNames = ['Dashboard', 'Appliances', 'Live', 'Alerts', 'Team', 'Settings'] as const;
export type TabName = (typeof tabNames)[number];
