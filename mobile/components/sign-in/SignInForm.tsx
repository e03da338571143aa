import { useState, type ReactNode } from 'react';
import { useHardwareBack } from '@/components/ui/use-hardware-back';
import { CodeStep } from './CodeStep';
import { EmailStep, type CodeRequest } from './EmailStep';

interface SignInFormProps {
  onRequestCode: (request: CodeRequest) => Promise<unknown>;
  onVerifyCode: (email: string, code: string) => Promise<unknown>;
  /** Why the last session ended. */
  notice?: string | null;
}

/** Shared with the portal's first bundle, so it imports no router, store or date library. */
export function SignInForm({ onRequestCode, onVerifyCode, notice }: SignInFormProps): ReactNode {
  const [request, setRequest] = useState<CodeRequest>({ email: '', inviteCode: null });
  const [isCodeSent, setIsCodeSent] = useState(false);
  const showEmailStep = (): void => setIsCodeSent(false);
  useHardwareBack(isCodeSent ? showEmailStep : null);

  async function requestCode(nextRequest: CodeRequest): Promise<void> {
    await onRequestCode(nextRequest);
    setRequest(nextRequest);
    setIsCodeSent(true);
  }

  if (!isCodeSent)
    return <EmailStep initialRequest={request} notice={notice} onSubmit={requestCode} />;
  return (
    <CodeStep
      email={request.email}
      onSubmit={(code) => onVerifyCode(request.email, code)}
      onResend={() => onRequestCode(request)}
      onChangeEmail={showEmailStep}
    />
  );
}
