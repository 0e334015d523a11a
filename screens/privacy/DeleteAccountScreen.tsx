import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { isOwner } from '../../domain/households/roles';
import { useCurrentMember, useHousehold, useMembers } from '../../hooks/useHousehold';
import { DeleteAccountForm } from './DeleteAccountForm';

export default function DeleteAccountScreen() {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const household = useHousehold();
  const member = useCurrentMember();
  const hasOtherAdult = useMembers().some(({ role }) => role === 'adult');

  return (
    <Sheet title={t('privacy.deleteAccount.title')} onClose={navigation.goBack}>
      {isOwner(member) ? (
        <>
          <Notice message={t('privacy.deleteAccount.ownerMessage', { household: household.name })} />
          {hasOtherAdult && (
            <Button
              label={t('privacy.deleteAccount.chooseOwner')}
              onPress={() => navigation.dispatch(StackActions.replace('Members'))}
            />
          )}
          <Button
            variant="danger"
            label={t('privacy.deleteHousehold.title')}
            onPress={() => navigation.dispatch(StackActions.replace('DeleteHousehold'))}
          />
        </>
      ) : (
        <DeleteAccountForm>
          <AppText>{t('privacy.deleteAccount.householdEffects', { household: household.name })}</AppText>
        </DeleteAccountForm>
      )}
    </Sheet>
  );
}
