import { getErrorMessage } from '../domain/errorMessages';
import Banner from './Banner';

export default function RequestErrorBanner({ errorCode, action }) {
  const icon = errorCode === 'no_response' ? 'cloud-offline' : 'warning';
  return <Banner tone="warning" icon={icon} message={getErrorMessage(errorCode)} action={action} />;
}
