import { signInSchema, type Session } from '@licol/domain/account/account';
import { FormScreen, FormText } from '../../../components/kit';
import { useAppForm } from '../../../hooks/useAppForm';
import { useRuntime, useStores } from '../../../hooks/useStores';

export function WelcomeScreen() {
  const { setSession } = useRuntime();
  const { api } = useStores();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    guarded: false,
    onSubmit: async (credentials) =>
      setSession((await api.post<Session>('/api/auth/sign-in', credentials)).data),
  });
  return (
    <FormScreen title="Licol" form={form} submitLabel="Sign in">
      <FormText control={form.control} name="email" label="Email" icon="mail-outline" />
      <FormText control={form.control} name="password" label="Password" secureTextEntry />
    </FormScreen>
  );
}
