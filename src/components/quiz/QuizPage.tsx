import {
  useEffect,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { spacing } from '@/constants/theme';
import { Button } from '../common/Button';

export const INPUT_DELAY_MS = 350;

interface QuizPageProps {
  header: ReactNode;
  children: ReactNode;
  /** Buttons that stay below the scrolling content. They stack when one row is too narrow. */
  actions: ComponentProps<typeof Button>[];
  scrollRef?: Ref<ScrollView>;
}

/**
 * The layout of each step of the quiz. It ignores touches for INPUT_DELAY_MS after it mounts, so
 * that the second tap of a double tap on the previous step's button selects nothing here.
 */
export function QuizPage({ header, children, actions, scrollRef }: QuizPageProps): ReactElement {
  const [isInteractive, setIsInteractive] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsInteractive(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[styles.page, !isInteractive && styles.inert]}>
      {header}
      <ScrollView ref={scrollRef}>
        <Animated.View entering={FadeIn} style={styles.content}>
          {children}
        </Animated.View>
      </ScrollView>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} style={styles.action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  inert: { pointerEvents: 'none' },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.ms,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
});
