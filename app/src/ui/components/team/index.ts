export * from './RoleRows';
export * from './TeamGroups';
