import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button, type ButtonKind } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question<T> {
  title: string;
  message?: string;
  answers: readonly { value: T; label: string; kind?: ButtonKind }[];
  cancelLabel?: string;
}

interface OpenQuestion extends Question<unknown> {
  settle: (index: number | null) => void;
}

const useOpenQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

/** Closes the open question as if the user had backed out. */
export function dismissDialog(): void {
  useOpenQuestion.getState().question?.settle(null);
}

/** Resolves with the chosen answer, or null when the user backs out. */
export function ask<T>(question: Question<T>): Promise<T | null> {
  dismissDialog();
  return new Promise((resolve) => {
    const settle = (index: number | null): void => {
      useOpenQuestion.setState({ question: null });
      resolve(index === null ? null : (question.answers[index]?.value ?? null));
    };
    useOpenQuestion.setState({ question: { ...question, settle } });
  });
}

type Confirmation = Omit<Question<true>, 'answers'> & { confirmLabel: string; destructive?: boolean };

export async function confirm({ confirmLabel, destructive, ...question }: Confirmation): Promise<boolean> {
  const kind = destructive ? 'danger' : 'primary';
  return (await ask({ ...question, answers: [{ value: true, label: confirmLabel, kind }] })) === true;
}

/** Mounted once at the root. iOS shows one sheet at a time, so ask nothing from inside another. */
export function CurrentDialog(): ReactElement | null {
  const { t } = useTranslation();
  const question = useOpenQuestion((state) => state.question);
  if (!question) return null;
  const cancel = (): void => question.settle(null);
  return (
    <Sheet title={question.title} onClose={cancel}>
      {question.message !== undefined && <Text tone="secondary">{question.message}</Text>}
      {question.answers.map(({ label, kind }, index) => (
        <Button key={label} label={label} kind={kind} onPress={() => question.settle(index)} />
      ))}
      <Button kind="secondary" label={question.cancelLabel ?? t('common.cancel')} onPress={cancel} />
    </Sheet>
  );
}
