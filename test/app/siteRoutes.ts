import { NOW } from './answers';

const NOW_ISO = new Date(NOW).toISOString();

export const appliance = {
  id: 'appliance-1',
  siteId: 'site-1',
  name: 'Dairy fridge',
  type: 'chilled_fridge',
  minC: 0,
  maxC: 5,
  tempSensorId: 'probe',
  doorSensorId: 'door',
  plugSensorId: 'plug',
  pause: null,
  createdAt: '2026-11-01T09:00:00Z',
};

export const tariff = {
  siteId: 'site-1',
  unitRatePence: 30,
  standingChargePencePerDay: 50,
  vatPercent: 5,
  validFrom: '2026-11-01',
  nightRatePence: null,
  nightStart: null,
  nightEnd: null,
  levyPence: null,
};

export const alert = {
  id: 'alert-1',
  applianceId: appliance.id,
  applianceName: appliance.name,
  kind: 'temp_urgent',
  severity: 'urgent',
  state: 'open',
  title: 'Dairy fridge is too warm',
  message: 'The air is 8.6 °C.',
  advice: 'Probe the food.',
  startedAt: NOW_ISO,
  openedAt: NOW_ISO,
  clearedAt: null,
  clearedAs: null,
  lastNotifiedDate: null,
  doorStage: 0,
  needsReview: false,
  acknowledgement: null,
};

const live = {
  ...appliance,
  tempC: 8.6,
  watts: 124,
  volts: 239,
  doorOpen: false,
  tempAt: NOW_ISO,
  powerAt: NOW_ISO,
  doorAt: NOW_ISO,
  doorOpenSince: null,
  linked: { temp: true, door: true, power: true },
  activity: null,
  pausedUntil: null,
  worstAlert: alert,
};

const finding = {
  applianceId: appliance.id,
  kind: 'hungrier',
  title: 'Dairy fridge uses more than it did',
  evidence: 'Up 25%.',
  advice: 'Clean the coils.',
  yearlyKwh: 300,
  yearlyCostPence: 9450,
  isEstimate: false,
};

const steps = { from: '2027-01-06T09:40:00Z', to: NOW_ISO, stepSeconds: 21_600 };
const createTrace = (values) => ({ min: values, mean: values, max: values });

/** Canned responses for a site with one appliance, which has an urgent alert. */
export const siteRoutes = {
  'GET /sites/site-1/alerts': ({ query }) => ({
    alerts: query.state === 'open' ? [alert] : [],
    nextCursor: null,
  }),
  'GET /sites/site-1/appliances': { appliances: [appliance] },
  'GET /sites/site-1/feed-keys': {
    feedKeys: [{ id: 'key-1', name: 'Gateway', createdAt: NOW_ISO }],
  },
  'GET /sites/site-1/live': { appliances: [live] },
  'GET /sites/site-1/savings': { findings: [finding], compared: 1, appliances: 1 },
  'GET /sites/site-1/sensors': { sensors: [] },
  'GET /sites/site-1/sparklines': {
    ...steps,
    appliances: [{ id: appliance.id, tempC: [3, null, 4, 8.6] }],
  },
  'GET /sites/site-1/tariffs': { tariffs: [tariff] },
  'GET /orgs/org-1/overview': {
    sites: [
      {
        id: 'site-1',
        name: 'High Street',
        openAlerts: 1,
        worstAlert: alert,
        needsReview: 2,
        kwh: 10,
        costPence: 368,
        coverage: 1,
        changePct: null,
      },
    ],
  },
  'GET /appliances/appliance-1': appliance,
  'GET /appliances/appliance-1/live': live,
  'GET /appliances/appliance-1/routine': { learning: true, learned: [] },
  'GET /appliances/appliance-1/series': {
    ...steps,
    tempC: createTrace([3, null, 4, 8.6]),
    watts: createTrace([0, null, 120, 124]),
    compressorDutyPct: 58,
  },
};
