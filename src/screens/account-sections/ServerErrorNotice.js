import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/Notice.js';

/** Shows why a `useServerData` result failed. A tap retries, or opens Sign-in. */
export function ServerErrorNotice({ query: { error, reload } }) {
  const navigation = useNavigation();
  if (!error) return null;
  const needsSignIn = error.code === 'sign_in_required';
  return (
    <Notice
      icon={needsSignIn ? 'cloud-lock' : 'cloud-off-outline'}
      onPress={needsSignIn ? () => navigation.navigate('SignIn') : reload}
    >
      {error.message}
    </Notice>
  );
}
