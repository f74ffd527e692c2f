/** Stored with each consent. Change it whenever the text, or what the code stores, changes. */
export const POLICY_VERSION = '2027-01-08';

export const PRIVACY_POLICY = {
  en: {
    title: 'Privacy policy',
    versionLabel: 'Version',
    introduction:
      'Your company uses Tenlo to enroll and manage the phones that it finances, and is responsible for the data described here. Tenlo has no advertising, analytics or tracking.',
    sections: {
      'Your account': [
        'We store your name, email address, role, permissions, stores, language and theme; the public keys of your passkeys; a scrambled identifier of each app installation where you are signed in; and each consent choice with its date, language and policy version.',
      ],
      'Your face': [
        'Your face is used only to check that it is you and to protect access. Consent is voluntary, but without it you cannot use the app.',
        'Each check sends three pictures to the Tenlo server, which checks them in memory and never saves them. When you set up your face, the server keeps an encrypted list of numbers that describes it. It also keeps the result, score and time of each check.',
      ],
      'Your location': [
        'The app reads your location once, when you validate a store, and never in the background. The server stores the store, the time, your distance from the store and the accuracy of the reading. It does not store your coordinates.',
      ],
      'Your work': [
        'We store the phones that you enroll (IMEI, model, customer reference and four photos), the commands and messages that you send, and a record of your actions. Employees of the same store see those phones and their history. Your company’s administrators see all of it.',
      ],
      'On your phone': [
        'The app keeps your sign-in, your settings, a copy of the store’s inventory and the enrollments that have not been sent yet. Signing out removes the sign-in and the inventory copy. Unsent enrollments stay until you send or discard them.',
      ],
      Security: [
        'All communication is encrypted. To limit guessing, code requests and wrong codes are counted for 15 minutes under a scrambled form of your email or network address. Emails reach you through the mail provider of the Tenlo server; no other third party receives your data from Tenlo.',
      ],
      'Your choices': [
        'You can revoke face consent at any time in the app. That erases the numbers that describe your face and signs you out on every phone.',
        'You can request account deletion in the app. Your account is disabled and your face data is erased at once. An administrator then erases your name, email address, passkeys and face check results. The history of phones, actions and consent choices stays, without your name or email address. Erased data can remain in backups until your company replaces them.',
        'To see or correct your data, to have your account deleted when you can no longer sign in, or to ask a question, contact your company’s administrator.',
      ],
    },
  },
  es: {
    title: 'Política de privacidad',
    versionLabel: 'Versión',
    introduction:
      'Tu empresa usa Tenlo para registrar y administrar los teléfonos que financia, y es la responsable de los datos que se describen aquí. Tenlo no tiene publicidad, analítica ni rastreo.',
    sections: {
      'Tu cuenta': [
        'Guardamos tu nombre, correo, rol, permisos, tiendas, idioma y tema; las claves públicas de tus llaves de acceso; un identificador codificado de cada instalación de la app donde tienes sesión; y cada decisión de consentimiento con su fecha, idioma y versión de la política.',
      ],
      'Tu rostro': [
        'Tu rostro solo se usa para comprobar que eres tú y proteger el acceso. El consentimiento es voluntario, pero sin él no puedes usar la app.',
        'Cada verificación envía tres imágenes al servidor de Tenlo, que las revisa en memoria y nunca las guarda. Cuando registras tu rostro, el servidor conserva una lista cifrada de números que lo describe. También conserva el resultado, la puntuación y la hora de cada verificación.',
      ],
      'Tu ubicación': [
        'La app lee tu ubicación una sola vez, cuando validas una tienda, y nunca en segundo plano. El servidor guarda la tienda, la hora, tu distancia a la tienda y la precisión de la lectura. No guarda tus coordenadas.',
      ],
      'Tu trabajo': [
        'Guardamos los teléfonos que registras (IMEI, modelo, referencia del cliente y cuatro fotos), las órdenes y los mensajes que envías, y un registro de tus acciones. El personal de la misma tienda ve esos teléfonos y su historial. Los administradores de tu empresa ven todo.',
      ],
      'En tu teléfono': [
        'La app conserva tu sesión, tus ajustes, una copia del inventario de la tienda y los registros que aún no se envían. Al cerrar sesión se borran la sesión y la copia del inventario. Los registros sin enviar se quedan hasta que los envíes o los descartes.',
      ],
      Seguridad: [
        'Toda la comunicación va cifrada. Para evitar que alguien adivine un código, las solicitudes y los códigos incorrectos se cuentan durante 15 minutos con una forma codificada de tu correo o de tu dirección de red. Los correos te llegan a través del proveedor de correo del servidor de Tenlo; ningún otro tercero recibe tus datos desde Tenlo.',
      ],
      'Tus opciones': [
        'Puedes retirar el consentimiento para usar tu rostro cuando quieras, desde la app. Eso borra los números que lo describen y cierra tu sesión en todos los teléfonos.',
        'Puedes pedir la eliminación de tu cuenta desde la app. Tu cuenta se desactiva y los datos de tu rostro se borran de inmediato. Después, un administrador borra tu nombre, correo, llaves de acceso y resultados de verificación facial. El historial de teléfonos, acciones y consentimientos se conserva, sin tu nombre ni tu correo. Los datos borrados pueden seguir en los respaldos hasta que tu empresa los reemplace.',
        'Para consultar o corregir tus datos, para eliminar tu cuenta si ya no puedes iniciar sesión, o si tienes dudas, habla con el administrador de tu empresa.',
      ],
    },
  },
};
