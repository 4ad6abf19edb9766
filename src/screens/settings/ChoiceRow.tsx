import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useChoose } from '../../components/overlays/useChoose';

interface ChoiceRowProps<Value> {
  title: string;
  message?: string;
  leading: ReactNode;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onChange(value: Value): void;
}

/** A setting with a few values, which a sheet offers. */
export function ChoiceRow<Value extends string>({
  title,
  message,
  leading,
  values,
  selectedValue,
  getLabel,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const choose = useChoose();

  async function chooseValue(): Promise<void> {
    const options = values.map((value) => ({ value, label: getLabel(value) }));
    const chosenValue = await choose({ title, message, options, selectedValue });
    if (chosenValue !== undefined) onChange(chosenValue);
  }

  return <ListRow title={title} subtitle={getLabel(selectedValue)} leading={leading} onPress={chooseValue} />;
}
