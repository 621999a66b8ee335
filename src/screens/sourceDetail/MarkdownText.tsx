import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import Markdown, {
  MarkdownIt,
  type MarkdownProps,
  type RenderRules,
} from 'react-native-markdown-display';
import styled, { useTheme, type DefaultTheme } from 'styled-components/native';
import { AppText } from '../../components/AppText';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { radii, typography } from '../../theme/tokens';

const BLOCK_GAP = 10;

/** Raw HTML stays text, and so do quotes and dashes. */
const parser = new MarkdownIt({ html: false, typographer: false });

function ImagePlaceholder({ description }: { description: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="callout" color="textSubtle">
      {description
        ? t('sourceDetail.preview.describedImage', { description })
        : t('sourceDetail.preview.image')}
    </AppText>
  );
}

const Quotation = styled.View`
  margin-bottom: ${BLOCK_GAP}px;
  padding-left: 12px;
  border-left-width: 3px;
  border-color: ${({ theme }) => theme.colors.separator};
`;

/** Cancels the last paragraph's margin, so that the quotation's bar ends with its text. */
const QuotationContent = styled.View`
  margin-bottom: ${-BLOCK_GAP}px;
`;

const rules: RenderRules = {
  blockquote: (node, children) => (
    <Quotation key={node.key}>
      <QuotationContent>{children}</QuotationContent>
    </Quotation>
  ),
  // The library's own rule would load the image from its host.
  image: node => <ImagePlaceholder key={node.key} description={node.attributes.alt} />,
};

function createStyles({ colors }: DefaultTheme): MarkdownProps['style'] {
  const heading = { color: colors.textPrimary, marginTop: 2, marginBottom: 6 };
  const minorHeading = { ...typography.callout, ...heading, fontWeight: '700' } as const;
  const code = {
    ...typography.footnote,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    color: colors.textPrimary,
    backgroundColor: colors.controlFill,
    borderWidth: 0,
  };
  const codeBlock = { ...code, borderRadius: radii.tile, marginBottom: BLOCK_GAP };
  const listMarker = { marginLeft: 2, marginRight: 10 };
  return {
    body: { ...typography.callout, color: colors.textSupporting },
    heading1: { ...typography.headline, ...heading },
    heading2: { ...typography.body, ...heading, fontWeight: '700' },
    heading3: minorHeading,
    heading4: minorHeading,
    heading5: minorHeading,
    heading6: minorHeading,
    paragraph: { marginTop: 0, marginBottom: BLOCK_GAP },
    strong: { fontWeight: '600' },
    link: { color: colors.accent },
    blocklink: { borderBottomWidth: 0 },
    bullet_list: { marginBottom: BLOCK_GAP },
    ordered_list: { marginBottom: BLOCK_GAP },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: { color: colors.textSubtle },
    code_inline: { ...code, lineHeight: typography.callout.lineHeight, padding: 0 },
    code_block: codeBlock,
    fence: codeBlock,
    hr: { backgroundColor: colors.separator, marginBottom: BLOCK_GAP },
    table: { ...typography.footnote, borderWidth: 0, marginBottom: BLOCK_GAP },
    th: { fontWeight: '600', color: colors.textPrimary },
    tr: { borderColor: colors.separator, borderBottomWidth: StyleSheet.hairlineWidth },
  };
}

/** Renders Markdown without any request. A tap opens only a web link. */
export function MarkdownText({ text }: { text: string }): ReactElement {
  const theme = useTheme();
  const styles = useMemo(() => createStyles(theme), [theme]);
  const openUrl = useOpenUrl();

  /** Returning `false` keeps the library from opening the link itself. */
  function handleLinkPress(url: string): boolean {
    if (/^https?:\/\//i.test(url)) {
      openUrl(url);
    }
    return false;
  }

  return (
    <Markdown markdownit={parser} rules={rules} style={styles} onLinkPress={handleLinkPress}>
      {text}
    </Markdown>
  );
}
