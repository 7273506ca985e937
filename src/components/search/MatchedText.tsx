import { memo, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { fontFamilies } from '@/constants/theme';
import { splitByMatch } from '@/services/search/splitByMatch';
import type { Token } from '@/services/search/tokenizeText';

interface MatchedTextProps {
  text: string;
  queryTokens: Token[];
}

/** The content of a text element, with the words that match the query in bold. */
export const MatchedText = memo(function MatchedText({
  text,
  queryTokens,
}: MatchedTextProps): ReactElement {
  return (
    <>
      {splitByMatch(text, queryTokens).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </>
  );
});

const styles = StyleSheet.create({
  match: { fontFamily: fontFamilies.bold },
});
