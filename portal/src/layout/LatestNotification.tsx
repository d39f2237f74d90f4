import { Alert, Snackbar } from '@mui/material';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useLocation, useNotificationContext, useTranslate } from 'react-admin';

const SUCCESS_DURATION_MS = 4_000;
const ERROR_DURATION_MS = 10_000;

/** Shows only the newest notification; react-admin's queue lags behind consecutive actions. */
export function LatestNotification(): ReactElement | null {
  const { notifications, resetNotifications } = useNotificationContext();
  const translate = useTranslate();
  const notification = notifications.at(-1);
  const isError = ['error', 'warning'].includes(notification?.type ?? '');

  // A failure belongs to its page, while a success is announced on the page that follows.
  const { pathname } = useLocation();
  const dismissError = useEffectEvent(() => isError && resetNotifications());
  useEffect(() => {
    dismissError();
  }, [pathname]);

  if (!notification) {
    return null;
  }
  const { message, notificationOptions } = notification;
  return (
    <Snackbar
      key={notifications.length}
      open
      anchorOrigin={{ vertical: 'bottom', horizontal: 'right' }}
      autoHideDuration={isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS}
      onClose={(_event, reason) =>
        reason !== 'clickaway' && resetNotifications()
      }
      sx={{ pointerEvents: 'none', maxWidth: { sm: 440 } }}
    >
      <Alert
        severity={isError ? 'error' : 'success'}
        sx={{ border: 1, borderRadius: '16px', boxShadow: 3, fontWeight: 600 }}
      >
        {typeof message === 'string'
          ? translate(message, {
              _: message,
              ...notificationOptions?.messageArgs,
            })
          : message}
      </Alert>
    </Snackbar>
  );
}
