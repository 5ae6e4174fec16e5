import { ACCOUNT_TYPES, ProfileInput } from '@conference/domain/accounts/profile';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { checkedBy, Field } from '../../ui/Field';
import { Text } from '../../ui/Text';
import { t } from './messages';
import { useAttempt } from './use-attempt';

const defaultValues: ProfileInput = {
  type: 'personal',
  name: '',
  organisation: '',
  role: '',
  networkingVisible: false,
};

export function ProfileStep({
  onProfile,
}: {
  onProfile(profile: ProfileInput): Promise<void>;
}): ReactElement {
  const { busy, failure, attempt } = useAttempt();
  const { control, handleSubmit } = useForm<ProfileInput>({
    defaultValues,
    resolver: checkedBy(ProfileInput),
  });
  const { field: type } = useController({ control, name: 'type' });
  const { field: visible } = useController({ control, name: 'networkingVisible' });
  const submit = handleSubmit((profile) => attempt(() => onProfile(profile)));
  return (
    <>
      <Field control={control} name="name" label={t('name')} autoFocus autoComplete="name" />
      <Field control={control} name="organisation" label={t('organisation')} autoComplete="organization" />
      <Field control={control} name="role" label={t('role')} autoComplete="organization-title" />
      <View role="radiogroup" aria-label={t('type')}>
        <Text level="caption" strong aria-hidden>
          {t('type')}
        </Text>
        {ACCOUNT_TYPES.map((option) => (
          <Choice
            key={option}
            label={t(option)}
            chosen={type.value === option}
            onPress={() => type.onChange(option)}
          />
        ))}
      </View>
      <Choice
        role="checkbox"
        label={t('visible')}
        chosen={visible.value === true}
        onPress={() => visible.onChange(!visible.value)}
      />
      {failure}
      <Button main label={t('create')} disabled={busy} onPress={() => void submit()} />
    </>
  );
}
