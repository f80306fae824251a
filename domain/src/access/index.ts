export const ROLES = ['owner', 'admin', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

export const INVITATION_DAYS = 14;

const MANAGERS = ['owner', 'admin'] as const;
const OWNER = ['owner'] as const;

/** The server refuses by this table, and the app hides controls by it. */
const ROLES_ALLOWED = {
  view: ROLES,
  snooze: ROLES,
  acknowledge: MANAGERS,
  configure: MANAGERS,
  invite: MANAGERS,
  manageTeam: OWNER,
  closeOrganisation: OWNER,
} satisfies Record<string, readonly Role[]>;

export type Action = keyof typeof ROLES_ALLOWED;

export const rolesAllowed = (action: Action): readonly Role[] => ROLES_ALLOWED[action];

export const can = (role: Role, action: Action): boolean => rolesAllowed(action).includes(role);
