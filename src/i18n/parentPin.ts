import { catalogue } from './catalogue';

export const parentPinStrings = catalogue(
  {
    isOff: 'The PIN is off',
    isOn: 'The PIN is on',
    why: 'An older child can solve the multiplication. A four-digit PIN, asked right after it, keeps profiles and settings in your hands.',
    ifForgotten: 'If you forget it',
    set: 'Set a PIN',
    change: 'Change PIN',
    remove: 'Remove PIN',
    removeTitle: 'Remove the PIN?',
    removeDetail: 'The multiplication alone will open the Parent Area.',
    confirmRemove: 'Remove',
    choose: 'Choose four digits.',
    repeat: 'Enter the same digits again.',
    mismatch: 'Those did not match. Start again.',
    forgottenHelp:
      'Tap “Forgot PIN” when it is asked for. It is cleared 24 hours later, and no progress is lost.',
  },
  {
    isOff: 'El PIN está desactivado',
    isOn: 'El PIN está activado',
    why: 'Los niños mayores pueden resolver la multiplicación. Un PIN de cuatro dígitos, que se pide justo después, deja los perfiles y los ajustes en tus manos.',
    ifForgotten: 'Si lo olvidas',
    set: 'Crear un PIN',
    change: 'Cambiar el PIN',
    remove: 'Quitar el PIN',
    removeTitle: '¿Quitar el PIN?',
    removeDetail: 'Bastará la multiplicación para abrir el Área de padres.',
    confirmRemove: 'Quitar',
    choose: 'Elige cuatro dígitos.',
    repeat: 'Repite los mismos dígitos.',
    mismatch: 'No coinciden. Empieza de nuevo.',
    forgottenHelp:
      'Toca “Olvidé el PIN” cuando se te pida. Se borra 24 horas después y no se pierde el progreso.',
  }
);
