import { useDeferredValue, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { CardText } from '@/components/cards/CardText';
import { Pressable } from '@/components/ui/buttons/Pressable';
import { icons } from '@/constants/icons';
import { DISABLED_OPACITY, sizes } from '@/constants/theme';
import { useFieldSelection } from '@/hooks/cards/use-field-selection';
import { useViewport } from '@/hooks/ui/use-viewport';
import type { TextRange } from '@/lib/cards/editor/cloze-words';
import { renderSideText, type SideName } from '@/lib/cards/editor/editor-draft';
import {
  findFormulaAtCursor,
  startFormula,
  type FieldState,
} from '@/lib/cards/editor/formula-input';
import { getSpokenText } from '@/lib/cards/spoken-text';
import { buildStyledRuns, isPlainRun } from '@/lib/cards/styled-runs';

import { ChipRow } from './ChipRow';
import { FormulaKeys } from './FormulaKeys';
import { PanelInput } from './PanelInput';
import { TextPreview } from './TextPreview';
import { ToolChip } from './ToolChip';

type Props = {
  sideName: SideName;
  text: string;
  /** `text` as it would be saved, with any cloze marks. */
  storedText: string;
  isActive: boolean;
  hasImage: boolean;
  /** Replaces the placeholder of the side. */
  placeholder?: string;
  onActivate: () => void;
  onChangeText: (text: string) => void;
  onOpenClozePicker?: (selection: TextRange) => void;
  /** More chips for the row of tools. */
  children: ReactNode;
};

/** The text of one side and its tools. Until it is active, it looks as it will on the card. */
export function SideText({
  sideName,
  text,
  storedText,
  isActive,
  hasImage,
  placeholder,
  onActivate,
  onChangeText,
  onOpenClozePicker,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useViewport();
  const inputRef = useRef<TextInput>(null);
  const { selection, moveSelection, selectionProps } = useFieldSelection(text.length);
  const segments = renderSideText(sideName, storedText);
  const previewSegments = useDeferredValue(segments);
  const isPlain = buildStyledRuns(segments).every(isPlainRun);
  const field = { text, selection };
  const isInFormula = isActive && findFormulaAtCursor(field) !== undefined;

  function changeText(newText: string): void {
    onActivate();
    onChangeText(newText);
  }

  function changeField(newField: FieldState): void {
    changeText(newField.text);
    moveSelection(newField.selection);
    inputRef.current?.focus();
  }

  return (
    <>
      {isActive || isPlain ? (
        <PanelInput
          ref={inputRef}
          aria-label={t(`cards.editor.${sideName}.label`)}
          placeholder={
            placeholder ??
            t(hasImage ? 'cards.editor.captionPlaceholder' : `cards.editor.${sideName}.placeholder`)
          }
          value={text}
          onChangeText={changeText}
          onFocus={onActivate}
          autoFocus={isActive}
          autoCorrect={!isInFormula}
          multiline
          style={[styles.text, styles.input, isCompact && styles.compactInput]}
          {...selectionProps}
        />
      ) : (
        <Pressable
          role="button"
          aria-label={t(`cards.editor.${sideName}.edit`, { text: getSpokenText(text) })}
          onPress={() => changeField({ text, selection: { start: text.length, end: text.length } })}
          style={({ pressed }) => [styles.renderedText, pressed && styles.pressed]}
        >
          <CardText segments={segments} style={styles.text} />
        </Pressable>
      )}
      {isInFormula && <FormulaKeys field={field} onChange={changeField} />}
      {isActive && !isPlain && <TextPreview segments={previewSegments} />}
      {(isActive || !hasImage) && (
        <ChipRow>
          {onOpenClozePicker && (
            <ToolChip
              label={t('cards.cloze.open')}
              symbol={icons.highlighter}
              onPress={() => onOpenClozePicker(selection)}
            />
          )}
          {children}
          {!isInFormula && (
            <ToolChip
              label={t('cards.formula.start')}
              aria-label={t(`cards.editor.${sideName}.addFormula`)}
              symbol={icons.formula}
              onPress={() => changeField(startFormula(field))}
            />
          )}
        </ChipRow>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 18, lineHeight: 26 },
  // Past `maxHeight` the field scrolls, which keeps its tools and its error in view.
  input: { maxHeight: 220, textAlignVertical: 'top' },
  compactInput: { maxHeight: 130 },
  renderedText: { minHeight: sizes.touchTarget },
  pressed: { opacity: DISABLED_OPACITY },
});
