import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import MarkdownDisplay, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';
import { useLocale } from '../hooks/useLocale';
import { spacing } from '../theme/metrics';
import { FONT_FAMILIES } from '../theme/typography';
import { AppText, TextSpan } from './AppText';

// The library's default parser is rebuilt on every render, and replaces quotation marks with English ones.
const PARSER = MarkdownIt();

/** Renders bundled text with paragraphs, bold and lists. Never pass it text that the user wrote. */
export function Markdown({ source }: { source: string }): ReactNode {
  const { script } = useLocale();
  const rules = useMemo<RenderRules>(() => {
    const renderBlock: RenderRules['body'] = (node, children) => (
      <View key={node.key} style={{ gap: spacing.sm }}>
        {children}
      </View>
    );
    return {
      body: renderBlock,
      paragraph: renderBlock,
      bullet_list: renderBlock,
      ordered_list: renderBlock,
      list_item: (node, children, [list]) => (
        <View key={node.key} style={{ flexDirection: 'row', gap: spacing.sm }}>
          <AppText color="textSecondary">{list?.type === 'ordered_list' ? `${node.index + 1}.` : '•'}</AppText>
          <View style={{ flexShrink: 1 }}>{children}</View>
        </View>
      ),
      textgroup: (node, children) => <AppText key={node.key}>{children}</AppText>,
      strong: (node, children) => (
        <TextSpan key={node.key} style={{ fontFamily: FONT_FAMILIES[script].strong }}>
          {children}
        </TextSpan>
      ),
      text: (node) => node.content,
    };
  }, [script]);
  return (
    <MarkdownDisplay markdownit={PARSER} rules={rules}>
      {source}
    </MarkdownDisplay>
  );
}
