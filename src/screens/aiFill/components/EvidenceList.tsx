import type {Proposal} from '@seamlane/contract/ai-fill';
import {uniqBy} from 'es-toolkit';
import {StyleSheet} from 'react-native';
import {useFileViewer} from '../../../components/files/useFileViewer';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/themeContext';

/** The words that a proposal came from, by file. Pressing them opens the file. */
export function EvidenceList({proposal: {field, evidence}}: {proposal: Proposal}) {
  const {colors} = useTheme();
  const {openFile, viewer} = useFileViewer();
  const sources = uniqBy(
    evidence.map(({source}) => source),
    source => source.id,
  );
  // A description is its own quote, and the card already shows it in full.
  const maxLineCount = field === 'description' ? 1 : undefined;

  return (
    <>
      {sources.map(source => (
        <Touchable
          key={source.id}
          onPress={() => openFile(source)}
          style={[styles.evidence, {backgroundColor: colors.raised}]}>
          {evidence
            .filter(entry => entry.source.id === source.id)
            .map(({quote}) => (
              <Text key={quote} variant="small" tone="neutral" numberOfLines={maxLineCount}>
                {`“${quote}”`}
              </Text>
            ))}
          <Row gap={4}>
            <Icon name="file-eye-outline" size={16} tone="primary" />
            <Text variant="captionStrong" tone="primary" numberOfLines={1}>
              {source.name}
            </Text>
          </Row>
        </Touchable>
      ))}
      {viewer}
    </>
  );
}

const styles = StyleSheet.create({evidence: {borderRadius: 12, padding: 12, gap: 6}});
