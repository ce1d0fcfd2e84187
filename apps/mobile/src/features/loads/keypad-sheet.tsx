import { loadSchema, parseQuantity, TEXT_LIMITS, type QuantityRefusal, type Shift } from '@earthworks/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Column,
  ERASE_KEY,
  ErrorBanner,
  Fill,
  Inline,
  Keypad,
  Sheet,
  signal,
  TextField,
} from '@/components/ui';
import { useAction } from '@/features/actions/use-action';
import { useWording } from '@/features/wording/use-wording';
import { dotted, useFormat } from '@/i18n/format';
import { useRecords } from '@/store/records';
import { isOffered, type Haul } from './hauls';
import { EMPTY_ENTRY, erased, LETTERS_KEY, withKey, type KeypadEntry } from './keypad-entry';
import { useLogLoad } from './log-load';
import { quantityProblemText, TonnesOffer } from './quantity-problem';
import { useDoubtQuestion, type DoubtQuestion } from './use-doubt-question';
import { useUnlikeShift } from './use-unlike-shift';

/** Why the sheet stayed open. It is said in place, since iOS cannot show one sheet over another. */
interface Objection {
  /** It lapses with the next key. */
  entry: KeypadEntry;
  error?: string;
  refusal?: QuantityRefusal;
  question?: DoubtQuestion;
  isLeaving?: true;
}

export interface Weighing {
  shift: Shift;
  haul: Haul;
}

type Props = Weighing & { onClose: () => void };

/** The quantity and ticket of one load of a known haul. It starts empty, so that no old weight gets saved. */
export function KeypadSheet({ shift, haul, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const wording = useWording();
  const action = useAction();
  const logLoad = useLogLoad(shift);
  const questionFor = useDoubtQuestion();
  const unlikeShift = useUnlikeShift(haul, shift.id);
  const [entry, setEntry] = useState(EMPTY_ENTRY);
  const [lastObjection, setObjection] = useState<Objection | null>(null);
  const objection = lastObjection?.entry === entry ? lastObjection : null;

  const press = (key: string): void =>
    setEntry((now) => (key === ERASE_KEY ? erased(now) : withKey(now, key)));
  const change = (changes: Partial<KeypadEntry>): void => setEntry((now) => ({ ...now, ...changes }));
  const choose = (cell: KeypadEntry['cell']): void =>
    setEntry((now) => (now.cell === cell ? now : { ...now, cell, hasLetters: false }));

  function refuse(error: string, refusal?: QuantityRefusal): void {
    setObjection({ entry, error, refusal });
    signal('failed', error);
  }

  async function save({ isConfirmed = false } = {}): Promise<void> {
    const records = useRecords.getState();
    const amount = parseQuantity(entry.quantity, haul.unit);
    const ticket = loadSchema.shape.ticket.safeParse(entry.ticket);
    if (!isOffered(haul, records)) return refuse(t('load.haulArchived'));
    if ('problem' in amount) return refuse(quantityProblemText(t, amount, haul.unit), amount);
    if (!ticket.success) return refuse(t('rules.optionalText', { max: TEXT_LIMITS.ticket }));

    const values = { ...haul, ...amount, ticket: ticket.data, note: '' };
    const question = isConfirmed ? null : questionFor(values, records.loads);
    if (question) {
      setObjection({ entry, question });
      return signal('failed', question.title);
    }
    await logLoad(values);
    onClose();
  }

  function close(): void {
    if (entry.quantity + entry.ticket === '') onClose();
    else setObjection({ entry, isLeaving: true });
  }

  const question = objection?.question;
  return (
    <Sheet
      title={wording.name('material', haul.materialId)}
      subtitle={dotted(wording.movement(haul), unlikeShift)}
      onClose={close}
      footer={<Button label={t('common.save')} onPress={() => action.run(save)} />}
    >
      {/* Messages go above the cells, so that the keys stay where they are. */}
      <ErrorBanner error={objection?.error ?? action.error} />
      <TonnesOffer refusal={objection?.refusal} onTake={(quantity) => change({ quantity })} />
      {question && (
        <Column role="alert">
          {/* The answer is not on Save, which gets pressed again without a look when the sheet stays open. */}
          <Banner
            tone="warning"
            text={`${question.title} ${question.message}`}
            action={
              <Button
                kind="plain"
                label={t('load.saveAnyway')}
                spokenLabel={question.confirmLabel}
                onPress={() => action.run(() => save({ isConfirmed: true }))}
              />
            }
          />
        </Column>
      )}
      {objection?.isLeaving && (
        <Banner
          tone="warning"
          text={t('load.leaveTitle')}
          action={<Button wary kind="plain" size="small" label={t('load.discard')} onPress={onClose} />}
        />
      )}
      <Inline top wrap>
        <Fill min={130}>
          <TextField
            figure
            autoFocus
            label={t('load.quantity')}
            unit={t(`units.${haul.unit}`)}
            inputMode="none"
            chosen={entry.cell === 'quantity'}
            value={entry.quantity}
            onFocus={() => choose('quantity')}
            onChangeText={(quantity) => change({ quantity })}
          />
        </Fill>
        <Fill min={130}>
          <TextField
            // A phone brings up its keyboard only for an input that gains the focus anew.
            key={String(entry.hasLetters)}
            figure
            autoFocus={entry.hasLetters}
            label={t('load.ticket')}
            inputMode={entry.hasLetters ? 'text' : 'none'}
            autoCapitalize="characters"
            autoCorrect={false}
            chosen={entry.cell === 'ticket'}
            value={entry.ticket}
            onFocus={() => choose('ticket')}
            onChangeText={(ticket) => change({ ticket })}
          />
        </Fill>
      </Inline>
      {!entry.hasLetters && (
        <Keypad
          extraKey={entry.cell === 'ticket' ? LETTERS_KEY : format.typed(0.5).charAt(1)}
          onKey={press}
        />
      )}
    </Sheet>
  );
}
