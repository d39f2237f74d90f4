import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStoreDispatch } from '../../redux';
import {
  setFormError,
  useCreateDependentMutation,
  useUpdateDependentMutation,
  type DependentDetail,
  type Kinship,
  type SavedDependent,
} from '../../services/api';
import { replaceDependentPhoto } from '../../services/dependents/dependents-api';
import { extractDigits, formatCpf } from '../../utils';

export interface DependentValues {
  name: string;
  birthDate: string;
  kinship: Kinship;
  cpf: string;
  photoUri: string | null;
}

interface DependentForm {
  form: UseFormReturn<DependentValues>;
  /** Saves the details and then the photo. Returns false after setting the form's error. */
  saveDependent: (values: DependentValues) => Promise<boolean>;
}

export function useDependentForm(dependent?: DependentDetail): DependentForm {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [createDependent] = useCreateDependentMutation();
  const [updateDependent] = useUpdateDependentMutation();
  // Set on creation, so that a retry after a failed upload updates the same record.
  const [dependentId, setDependentId] = useState(dependent?.id);
  const initialPhotoUri = dependent?.photoUrl ?? null;
  const form = useForm<DependentValues>({
    defaultValues: {
      name: dependent?.name ?? '',
      birthDate: dependent?.birthDate ?? '',
      kinship: dependent?.kinship,
      cpf: formatCpf(dependent?.cpf ?? ''),
      photoUri: initialPhotoUri,
    },
  });

  async function saveDetails({
    name,
    birthDate,
    kinship,
    cpf,
  }: DependentValues): Promise<SavedDependent> {
    const dependentInput = {
      name,
      birthDate,
      kinship,
      cpf: extractDigits(cpf) || null,
    };
    const savedDependent = dependentId
      ? await updateDependent({ dependentId, dependentInput }).unwrap()
      : await createDependent({ dependentInput }).unwrap();
    setDependentId(savedDependent.id);
    return savedDependent;
  }

  async function savePhoto(
    savedDependent: SavedDependent,
    uri: string | null,
  ): Promise<boolean> {
    try {
      await dispatch(replaceDependentPhoto(savedDependent, uri));
      return true;
    } catch {
      form.setError('root', { message: t('dependents.photoFailed') });
      return false;
    }
  }

  async function saveDependent(values: DependentValues): Promise<boolean> {
    try {
      const savedDependent = await saveDetails(values);
      return (
        values.photoUri === initialPhotoUri ||
        (await savePhoto(savedDependent, values.photoUri))
      );
    } catch (error) {
      setFormError(form, error);
      return false;
    }
  }

  return { form, saveDependent };
}
