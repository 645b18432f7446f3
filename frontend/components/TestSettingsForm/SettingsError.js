import { getSettingsError } from '../../domain/testSettings';
import Banner from '../Banner';

/** Goes above the button that invalid `settings` disable, where it cannot scroll out of view. */
export default function SettingsError({ settings }) {
  const error = getSettingsError(settings);
  return error && <Banner tone="wrong" icon="alert-circle" message={error} />;
}
