import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useServices } from '@/data/hooks/use-device';
import { useSession } from '@/data/hooks/use-session';
import { errorMessage } from '@/i18n/error-message';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import type { Persona } from '../../../logins/route';
import { testLogin } from '../../test-login';
import type { SectionProps } from '../section';

const LOGINS: [Persona, string][] = [
  ['premium', 'Premium user'],
  ['free', 'Free user'],
  ['new', 'New user'],
];

export function LoginsSection({ close }: SectionProps): ReactNode {
  const services = useServices();
  const session = useSession();
  const login = useMutation({
    mutationFn: async (persona: Persona) => {
      const signedIn = await testLogin(services, { persona });
      close();
      await session.signIn(signedIn);
    },
  });
  return (
    <>
      <Text color="muted">
        The Premium and free users each have a generated year that ends today. Open the same one in
        a second browser profile to see two devices.
      </Text>
      {LOGINS.map(([persona, label]) => (
        <Button
          key={persona}
          label={label}
          variant={persona === 'premium' ? 'primary' : 'secondary'}
          busy={login.isPending && login.variables === persona}
          onPress={() => login.mutate(persona)}
        />
      ))}
      {login.isError && <Text color="worse">{errorMessage(login.error)}</Text>}
    </>
  );
}
