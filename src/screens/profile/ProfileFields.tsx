import KeyRound from 'lucide-react-native/icons/key-round';
import User from 'lucide-react-native/icons/user';
import React from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AddressFields,
  ContactFields,
  MenuRow,
  PastDateField,
  SectionHeading,
  TextField,
} from '../../components';
import { useStackNavigation } from '../../hooks';
import type { MemberProfileRead } from '../../services/api';
import {
  normalizeEmail,
  type ProfileValues,
} from '../../services/profile/profile-values';
import CurrentPasswordField from './CurrentPasswordField';
import ProfileHeading from './ProfileHeading';

interface ProfileFieldsProps {
  profile: MemberProfileRead;
}

function ProfileFields({ profile }: ProfileFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const form = useFormContext<ProfileValues>();
  const email = useWatch({ control: form.control, name: 'email' });
  const isEmailChanged = normalizeEmail(email) !== profile.email;

  return (
    <>
      <ProfileHeading profile={profile} />
      <TextField
        form={form}
        name="name"
        label={t('person.name')}
        hint={t('profile.nameHint')}
        icon={User}
        readOnly
      />
      <PastDateField
        form={form}
        name="birthDate"
        label={t('person.birthDate')}
        nextField="phone"
      />
      <SectionHeading title={t('profile.contact')} />
      <ContactFields
        emailHint={t('profile.emailHint')}
        isEmailRequired={false}
      />
      {isEmailChanged && (
        <CurrentPasswordField
          form={form}
          name="currentPassword"
          hint={t('profile.emailChangeHint')}
        />
      )}
      <SectionHeading title={t('address.title')} />
      <AddressFields />
      <SectionHeading title={t('profile.security')} />
      <MenuRow
        icon={KeyRound}
        title={t('profile.changePassword')}
        onPress={() => navigation.navigate('ReplacePassword')}
      />
    </>
  );
}

export default ProfileFields;
