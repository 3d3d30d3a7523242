import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Button } from '../src/components/base/Button';
import { Heading, Text } from '../src/components/base/Text';
import { space } from '../src/components/theme/tokens';

const useOpenForm = create<{ answer: (() => void) | null }>(() => ({ answer: null }));

export async function showConsentForm(): Promise<void> {
  await new Promise<void>((answer) => useOpenForm.setState({ answer }));
  useOpenForm.setState({ answer: null });
}

/** Stands in for the form that an ad vendor would lay over the app. */
export function ConsentForm(): ReactNode {
  const { answer } = useOpenForm();
  if (!answer) return null;
  return (
    <Modal aria-label="Scripted consent form">
      <View style={styles.form}>
        <Heading>Scripted consent form</Heading>
        <Text>Either answer sets the consent status to “obtained”.</Text>
        <Button label="Consent" look="primary" onPress={answer} />
        <Button label="Do not consent" look="outlined" onPress={answer} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, justifyContent: 'center', gap: space.lg, padding: space.xl },
});
