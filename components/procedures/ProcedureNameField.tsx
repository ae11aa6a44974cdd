import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Chip, TextField } from '~/components/ui';
import { normalizeProcedureName, type ProcedureInput } from '~/domain/procedures/procedure';
import { type ProcedureSuggestion, searchProcedures } from '~/domain/procedures/suggestions';
import { useProcedureSuggestions } from '~/hooks/shifts/useProcedures';

const MAX_SUGGESTION_COUNT = 5;

export function ProcedureNameField({ form }: { form: UseFormReturn<ProcedureInput> }) {
  const { t } = useTranslation();
  const suggestions = useProcedureSuggestions();
  const name = useWatch({ control: form.control, name: 'name' });
  const isSuggestionSelected = suggestions.some((suggestion) => suggestion.name === name);
  const matches = isSuggestionSelected ? [] : searchProcedures(suggestions, name);

  function selectSuggestion(suggestion: ProcedureSuggestion) {
    Keyboard.dismiss();
    form.setValue('name', suggestion.name, { shouldDirty: true, shouldValidate: true });
    form.setValue('category', suggestion.category);
  }

  function fillCategory(text: string) {
    const key = normalizeProcedureName(text);
    const match = suggestions.find((entry) => normalizeProcedureName(entry.name) === key);
    if (match) form.setValue('category', match.category);
  }

  return (
    <View className="gap-1">
      <TextField
        control={form.control}
        name="name"
        label={t('procedures.name')}
        placeholder={t('procedures.namePlaceholder')}
        icon="magnify"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={fillCategory}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {matches.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
          <Chip
            key={suggestion.name}
            label={suggestion.name}
            onPress={() => selectSuggestion(suggestion)}
          />
        ))}
      </View>
    </View>
  );
}
