import { Button, TextField } from '@mui/material';
import { LocateFixed } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { NumberInput, required, useNotify } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { FieldRow } from '../../../components/inputs/FieldRow';
import { parseCoordinates, type Coordinates } from './parse-coordinates';

export function CoordinateInputs(): ReactElement {
  const { setValue } = useFormContext();
  const notify = useNotify();
  const [isUnrecognized, setIsUnrecognized] = useState(false);

  function setCoordinates({ lat, lng }: Coordinates): void {
    setValue('lat', lat, { shouldDirty: true, shouldValidate: true });
    setValue('lng', lng, { shouldDirty: true, shouldValidate: true });
  }

  function readPastedText(text: string): void {
    const coordinates = parseCoordinates(text);
    setIsUnrecognized(text !== '' && !coordinates);
    if (coordinates) {
      setCoordinates(coordinates);
    }
  }

  function readDevicePosition(): void {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        setCoordinates({ lat: coords.latitude, lng: coords.longitude }),
      () =>
        notify(
          'O navegador não informou onde você está. Cole as coordenadas.',
          { type: 'warning' },
        ),
      { enableHighAccuracy: true, timeout: 15_000 },
    );
  }

  return (
    <>
      <TextField
        fullWidth
        label="Link do mapa ou coordenadas"
        placeholder="-23.5505, -46.6333"
        onChange={event => readPastedText(event.target.value)}
        error={isUnrecognized}
        helperText={`${isUnrecognized ? 'Não achamos coordenadas nesse texto. ' : ''}No Google Maps, clique no local com o botão direito, clique nos números para copiar e cole aqui.`}
        sx={{ mb: 1.5 }}
      />
      <FieldRow>
        <NumberInput source="lat" label="Latitude" validate={required()} />
        <NumberInput source="lng" label="Longitude" validate={required()} />
      </FieldRow>
      <Button
        variant="outlined"
        startIcon={<LocateFixed />}
        onClick={readDevicePosition}
      >
        Estou neste local agora
      </Button>
    </>
  );
}
