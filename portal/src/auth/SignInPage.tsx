import {
  Alert,
  Box,
  Button,
  CssBaseline,
  Stack,
  Typography,
} from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { IdCard } from 'lucide-react';
import type { ReactElement } from 'react';
import {
  Form,
  PasswordInput,
  required,
  TextInput,
  useLogin,
} from 'react-admin';
import type { FieldValues } from 'react-hook-form';
import { ShopIllustration } from '../components/feedback/ShopIllustration';
import { Awning } from '../layout/Awning';
import { Wordmark } from '../layout/Wordmark';

function BrandPane(): ReactElement {
  return (
    <Stack
      flex={1}
      m={2}
      borderRadius={2}
      overflow="hidden"
      bgcolor="tokens.brand"
      color="tokens.onBrand"
      display={{ xs: 'none', md: 'flex' }}
    >
      <Awning scallopWidth={112} />
      <Stack
        flex={1}
        alignItems="center"
        justifyContent="center"
        textAlign="center"
        gap={1}
        p={6}
      >
        <ShopIllustration icon={IdCard} width={360} />
        <Typography variant="h1" component="p" mt={3}>
          O sindicato mais perto do sócio
        </Typography>
        <Typography maxWidth={480} color="tokens.onBrandMuted">
          Cadastro, consultas, mensalidades e notícias no mesmo balcão.
        </Typography>
      </Stack>
    </Stack>
  );
}

export function SignInPage(): ReactElement {
  const login = useLogin();
  const signIn = useMutation({
    mutationFn: (credentials: FieldValues) => login(credentials),
  });
  return (
    <Stack component="main" direction="row" minHeight="100vh">
      <title>Entrar · Balcão</title>
      <CssBaseline enableColorScheme />
      <Box flex={1} alignSelf="center" p={3}>
        <Box maxWidth={380} mx="auto">
          <Wordmark />
          <Typography variant="h1" mt={5}>
            Painel do sindicato
          </Typography>
          <Typography color="textSecondary" mt={0.5} mb={3}>
            Entre com o e-mail e a senha da equipe.
          </Typography>
          <Form
            onSubmit={(values: FieldValues) => signIn.mutate(values)}
            noValidate
            disableInvalidFormNotification
          >
            <TextInput
              source="email"
              label="E-mail"
              type="email"
              autoComplete="username"
              autoFocus
              validate={required()}
            />
            <PasswordInput
              source="password"
              label="Senha"
              autoComplete="current-password"
              validate={required()}
            />
            {signIn.error && (
              <Alert severity="error" sx={{ mb: 2 }}>
                {signIn.error.message}
              </Alert>
            )}
            <Button
              type="submit"
              variant="contained"
              size="large"
              fullWidth
              loading={signIn.isPending}
            >
              Entrar
            </Button>
          </Form>
          <Typography variant="body2" color="textSecondary" mt={3}>
            Esqueceu a senha? Peça uma nova a quem administra o painel.
          </Typography>
        </Box>
      </Box>
      <BrandPane />
    </Stack>
  );
}
