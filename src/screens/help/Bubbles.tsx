import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { radius, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';

export function BotBubble({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <Card style={[styles.bubble, styles.bot]}>{children}</Card>;
}

/** Shows the user's words as plain text, never as Markdown. */
export function QuestionBubble({ question }: { question: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.question]}>
      <AppText color="onAccent">{question}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radius.row },
  bot: { alignSelf: 'flex-start', maxWidth: '92%', borderBottomStartRadius: spacing.xs },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    borderBottomEndRadius: spacing.xs,
    backgroundColor: colors.accent,
  },
}));
