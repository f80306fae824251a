import type { TeamMember } from '@pennyfrost/domain/api';

import type { Confirmation } from '../cards';

export interface MemberActionsProps {
  member: TeamMember;
  onDone: () => void;
  /** Replaces the actions card with a confirmation card, so that modals never nest. */
  onRequestConfirmation: (confirmation: Confirmation) => void;
}
