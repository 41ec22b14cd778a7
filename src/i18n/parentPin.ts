import { catalogue } from './catalogue';

export const parentPinStrings = catalogue(
  {
    disabled: 'The PIN is off',
    enabled: 'The PIN is on',
    description:
      'An older child can solve the multiplication. A four-digit PIN, asked right after it, keeps profiles and settings in your hands.',
    resetTitle: 'If you forget it',
    set: 'Set a PIN',
    change: 'Change PIN',
    remove: 'Remove PIN',
    removeTitle: 'Remove the PIN?',
    removeDetail: 'The multiplication alone will open the Parent Area.',
    confirmRemove: 'Remove',
    enterPrompt: 'Choose four digits.',
    confirmPrompt: 'Enter the same digits again.',
    mismatch: 'Those did not match. Start again.',
    resetDetail:
      'Tap “Forgot PIN” when it is asked for. It is cleared 24 hours later, and no progress is lost.',
  },
  {
    disabled: 'El PIN está desactivado',
    enabled: 'El PIN está activado',
    description:
      'Los niños mayores pueden resolver la multiplicación. Un PIN de cuatro dígitos, que se pide justo después, deja los perfiles y los ajustes en tus manos.',
    resetTitle: 'Si lo olvidas',
    set: 'Crear un PIN',
    change: 'Cambiar el PIN',
    remove: 'Quitar el PIN',
    removeTitle: '¿Quitar el PIN?',
    removeDetail: 'Bastará la multiplicación para abrir el Área de padres.',
    confirmRemove: 'Quitar',
    enterPrompt: 'Elige cuatro dígitos.',
    confirmPrompt: 'Repite los mismos dígitos.',
    mismatch: 'No coinciden. Empieza de nuevo.',
    resetDetail:
      'Toca “Olvidé el PIN” cuando se te pida. Se borra 24 horas después y no se pierde el progreso.',
  }
);
