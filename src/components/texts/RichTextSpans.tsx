import React from 'react';
import { StyleSheet, Text } from 'react-native';

import { useExternalLinks } from '../../hooks/use-external-links';
import type { Span } from '../../services/api';
import { fonts, useTheme } from '../../themes';

/** Must be inside a Text, whose typography the spans inherit. */
function RichTextSpans({ spans }: { spans: Span[] }): React.ReactNode {
  const { colors } = useTheme();
  const { openUrl, openInAppBrowser } = useExternalLinks();

  function openLink(href: string): Promise<void> {
    return /^https?:/i.test(href) ? openInAppBrowser(href) : openUrl(href);
  }

  return spans.map(({ text, bold, italic, href }, index) => (
    <Text
      key={index}
      role={href ? 'link' : undefined}
      onPress={href ? () => openLink(href) : undefined}
      style={[
        bold && styles.bold,
        italic && styles.italic,
        href !== null && [styles.link, { color: colors.success }],
      ]}
    >
      {text}
    </Text>
  ));
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.bold },
  italic: { fontStyle: 'italic' },
  link: { textDecorationLine: 'underline' },
});

export default RichTextSpans;
