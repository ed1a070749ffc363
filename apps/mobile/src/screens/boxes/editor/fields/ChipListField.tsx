import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Chip, Field } from '../../../../components';
import { BOX_LIMITS, validateBoxInput } from '../../boxValidation';
import { ListEntryField } from '../../ListEntryField';
import { type ListInput, mergeDomains, mergePhrases } from '../../listInput';
import { RemovableChips } from '../../RemovableChips';
import { ScrollTarget } from '../EditorLayout';
import type { FormProps } from '../useBoxEditor';

const LIST_FIELDS = {
  categories: {
    itemName: 'category',
    maxCount: BOX_LIMITS.maxCategoryCount,
    mergeItems: mergePhrases,
    inputProps: {},
  },
  allowedDomains: {
    itemName: 'domain',
    maxCount: BOX_LIMITS.maxDomainCount,
    mergeItems: mergeDomains,
    inputProps: {
      autoCapitalize: 'none',
      autoCorrect: false,
      inputMode: 'email',
      placeholder: 'example.edu, or a list',
    },
  },
} as const;

interface ChipListFieldProps extends FormProps {
  field: keyof typeof LIST_FIELDS;
}

/** Removable chips, and an Add chip that opens a field for more. */
export function ChipListField({ field, form, errors, onChange }: ChipListFieldProps): ReactElement {
  const { itemName, maxCount, mergeItems, inputProps } = LIST_FIELDS[field];
  const { items, text } = form[field];
  const [isAdding, setIsAdding] = useState(text !== '');
  const [addError, setAddError] = useState<string>();

  function changeList(listInput: ListInput, error?: string): void {
    onChange({ [field]: listInput });
    setAddError(error);
  }

  function addItems(enteredText: string): void {
    if (enteredText.trim() === '') {
      setIsAdding(false);
      return;
    }
    const mergedItems = mergeItems({ items, text: enteredText });
    const error = validateBoxInput({ [field]: mergedItems })[field];
    if (error) {
      changeList({ items, text: enteredText }, error);
    } else {
      changeList({ items: mergedItems, text: '' });
      setIsAdding(mergedItems.length < maxCount);
    }
  }

  return (
    <ScrollTarget field={field}>
      <Field error={addError ?? errors[field]}>
        <RemovableChips
          items={items}
          onChange={(remainingItems) => changeList({ items: remainingItems, text })}
        >
          {!isAdding && items.length < maxCount && (
            <Chip
              dashed
              icon={Plus}
              label="Add"
              accessibilityLabel={`Add a ${itemName}`}
              onPress={() => setIsAdding(true)}
            />
          )}
        </RemovableChips>
        {isAdding && (
          <ListEntryField
            autoFocus
            hideLabel
            label={`New ${itemName}`}
            buttonLabel={text === '' ? 'Done' : 'Add'}
            value={text}
            onAdd={addItems}
            onChangeText={(changedText) => changeList({ items, text: changedText })}
            {...inputProps}
          />
        )}
      </Field>
    </ScrollTarget>
  );
}
