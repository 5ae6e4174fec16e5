import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Masthead, type MastheadProps } from './Masthead';
import { GUTTER } from './theme';

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, width: '100%', maxWidth: 640, alignSelf: 'center', padding: GUTTER, gap: GUTTER },
});

/** A screen that scrolls under its masthead, clear of the keyboard and the home bar. */
export function Page({ children, ...masthead }: MastheadProps & { children: ReactNode }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Masthead {...masthead} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
