export const NOW = Date.parse('2027-01-07T09:40:00Z');

export const site = {
  id: 'site-1',
  orgId: 'org-1',
  name: 'High Street',
  timezone: 'Europe/London',
};

export const organisation = {
  id: 'org-1',
  name: 'Corner Café',
  createdAt: '2026-11-01T09:00:00Z',
  snoozeUntil: null,
};

export const meAs = (role = 'owner', sites = [site]) => ({
  user: { id: 'user-1', email: 'sam@example.com' },
  memberships: [{ id: 'member-1', role, organisation, sites }],
  pushAvailable: true,
});

export const siteStatus = (fields = {}) => ({
  snoozeUntil: null,
  snoozedBy: null,
  openAlerts: 0,
  worstAlert: null,
  needsReview: 0,
  firstToReview: null,
  silentSince: null,
  notRestarted: [],
  lastCheckedAt: '2027-01-07T09:40:00Z',
  checksOverdue: false,
  ...fields,
});

const measured = { estimated: false, coverage: 1, changePct: null, yearlyCostPence: null };

const applianceUsage = (fields = {}) => ({
  ...measured,
  id: 'appliance-1',
  name: 'Dairy fridge',
  type: 'chilled_fridge',
  minC: 0,
  maxC: 5,
  kwh: 10,
  costPence: 315,
  doorOpenings: 42,
  avgTempC: 3.4,
  compressorDutyPct: 40,
  hasPlug: true,
  ...fields,
});

export const siteUsage = (fields = {}) => ({
  ...measured,
  period: 'yesterday',
  from: '2027-01-06',
  to: '2027-01-06',
  kwh: 10,
  costPence: 368,
  standingChargePence: 53,
  days: [{ date: '2027-01-06', kwh: 10, costPence: 368 }],
  today: { kwh: 4, costPence: 179 },
  removedAppliances: null,
  appliances: [applianceUsage()],
  ...fields,
});
