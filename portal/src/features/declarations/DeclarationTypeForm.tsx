import { Typography } from '@mui/material';
import { Fragment, type ReactElement } from 'react';
import { BooleanInput, TextInput } from 'react-admin';

import { requireText } from '../../components/inputs/validators';
import { CreatePage, EditPage } from '../../components/pages/RecordFormPages';
import { SectionCard } from '../../components/pages/SectionCard';
import { PLACEHOLDER_DESCRIPTIONS } from './declaration-labels';

function PlaceholderGuide(): ReactElement {
  return (
    <Typography
      component="dl"
      variant="body2"
      display="grid"
      gridTemplateColumns="auto 1fr"
      columnGap={3}
      rowGap={0.5}
      sx={{ p: 2, borderRadius: '12px', bgcolor: 'tokens.surface' }}
    >
      {Object.entries(PLACEHOLDER_DESCRIPTIONS).map(([name, description]) => (
        <Fragment key={name}>
          <Typography component="dt" variant="inherit" fontWeight={600}>
            {`{${name}}`}
          </Typography>
          <Typography component="dd" variant="inherit" color="textSecondary">
            {description}
          </Typography>
        </Fragment>
      ))}
    </Typography>
  );
}

function DeclarationTypeInputs(): ReactElement {
  return (
    <>
      <SectionCard title="No aplicativo">
        <TextInput
          source="name"
          label="Nome"
          helperText="Também é o título do documento."
          validate={requireText(120)}
        />
        <TextInput
          source="description"
          label="Para que serve"
          validate={requireText(500)}
        />
        <BooleanInput
          source="isActive"
          label="Disponível para novos pedidos"
          helperText={false}
        />
      </SectionCard>
      <SectionCard
        title="Texto do documento"
        description="Os campos abaixo vêm do cadastro. Qualquer outro campo entre chaves, como {dia}, fica para o atendente preencher."
      >
        <TextInput
          source="template"
          label="Texto"
          multiline
          minRows={5}
          validate={requireText(2000)}
        />
        <PlaceholderGuide />
      </SectionCard>
    </>
  );
}

export function DeclarationTypeCreate(): ReactElement {
  return (
    <CreatePage
      title="Novo tipo de declaração"
      defaultValues={{
        isActive: true,
        template: 'Declaramos, para os devidos fins, que {beneficiario} ',
      }}
    >
      <DeclarationTypeInputs />
    </CreatePage>
  );
}

export function DeclarationTypeEdit(): ReactElement {
  return (
    <EditPage title="Editar tipo de declaração">
      <DeclarationTypeInputs />
    </EditPage>
  );
}
