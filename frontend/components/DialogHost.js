import { StyleSheet, View } from 'react-native';

import { useAdultGateStore, useConfirmationStore } from '../stores';
import AdultGateDialog from './AdultGateDialog';
import ConfirmationDialog from './ConfirmationDialog';

/** Renders the requested app-wide dialog over `children`. */
export default function DialogHost({ children }) {
  const gateRequest = useAdultGateStore((state) => state.request);
  const confirmationRequest = useConfirmationStore((state) => state.request);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={Boolean(gateRequest || confirmationRequest)}
        style={styles.content}
      >
        {children}
      </View>
      {gateRequest && <AdultGateDialog />}
      {confirmationRequest && <ConfirmationDialog request={confirmationRequest} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
