import { type IssuedInvitation, createInvitationLetter } from '@seaglass/domain/admin';
import { useAccount } from '@/hooks/use-account';
import { usePortal } from '@/hooks/use-portal';

export function usePrintLetters(): (invitations: IssuedInvitation[]) => void {
  const { files, settings } = usePortal().dependencies;
  const { timezone } = useAccount().user;
  const letterSettings = { ...settings, timezone, portalUrl: window.location.origin };
  return (invitations) =>
    files.printLetters(
      invitations.map((invitation) => createInvitationLetter(invitation, letterSettings))
    );
}
