import type { Language } from '../contract/protocol';

type Texts = [camera: string, faceId: string, localNetwork: string];

// Model-translated. iOS shows these in its own prompts; Android words its prompts itself.
const texts: Record<Language, Texts> = {
  en: [
    'Satchel uses the camera to scan your organisation’s set-up code.',
    'Satchel uses Face ID to unlock your work files.',
    'Satchel connects to your organisation’s server on this network.',
  ],
  ar: [
    'يستخدم Satchel الكاميرا لمسح رمز الإعداد الخاص بمؤسستك.',
    'يستخدم Satchel ميزة Face ID لفتح قفل ملفات عملك.',
    'يتصل Satchel بخادم مؤسستك على هذه الشبكة.',
  ],
  cs: [
    'Satchel používá fotoaparát k načtení nastavovacího kódu vaší organizace.',
    'Satchel používá Face ID k odemknutí vašich pracovních souborů.',
    'Satchel se v této síti připojuje k serveru vaší organizace.',
  ],
  de: [
    'Satchel verwendet die Kamera, um den Einrichtungscode Ihrer Organisation zu scannen.',
    'Satchel verwendet Face ID, um Ihre Arbeitsdateien zu entsperren.',
    'Satchel verbindet sich in diesem Netzwerk mit dem Server Ihrer Organisation.',
  ],
  es: [
    'Satchel usa la cámara para escanear el código de configuración de tu organización.',
    'Satchel usa Face ID para desbloquear tus archivos de trabajo.',
    'Satchel se conecta al servidor de tu organización en esta red.',
  ],
  fr: [
    'Satchel utilise l’appareil photo pour scanner le code de configuration de votre organisation.',
    'Satchel utilise Face ID pour déverrouiller vos fichiers professionnels.',
    'Satchel se connecte au serveur de votre organisation sur ce réseau.',
  ],
  it: [
    'Satchel usa la fotocamera per scansionare il codice di configurazione della tua organizzazione.',
    'Satchel usa Face ID per sbloccare i tuoi file di lavoro.',
    'Satchel si connette al server della tua organizzazione su questa rete.',
  ],
  ja: [
    'Satchelは組織のセットアップコードを読み取るためにカメラを使用します。',
    'Satchelは業務ファイルのロックを解除するためにFace IDを使用します。',
    'Satchelはこのネットワーク上にある組織のサーバーに接続します。',
  ],
  ko: [
    'Satchel은 조직의 설정 코드를 스캔하기 위해 카메라를 사용합니다.',
    'Satchel은 업무 파일의 잠금을 해제하기 위해 Face ID를 사용합니다.',
    'Satchel은 이 네트워크에 있는 조직의 서버에 연결합니다.',
  ],
  nl: [
    'Satchel gebruikt de camera om de installatiecode van je organisatie te scannen.',
    'Satchel gebruikt Face ID om je werkbestanden te ontgrendelen.',
    'Satchel maakt op dit netwerk verbinding met de server van je organisatie.',
  ],
  pl: [
    'Satchel używa aparatu do zeskanowania kodu konfiguracji Twojej organizacji.',
    'Satchel używa Face ID do odblokowywania Twoich plików służbowych.',
    'Satchel łączy się w tej sieci z serwerem Twojej organizacji.',
  ],
  'pt-BR': [
    'O Satchel usa a câmera para ler o código de configuração da sua organização.',
    'O Satchel usa o Face ID para desbloquear seus arquivos de trabalho.',
    'O Satchel se conecta ao servidor da sua organização nesta rede.',
  ],
  ru: [
    'Satchel использует камеру, чтобы отсканировать код настройки вашей организации.',
    'Satchel использует Face ID для разблокировки ваших рабочих файлов.',
    'Satchel подключается к серверу вашей организации в этой сети.',
  ],
  sv: [
    'Satchel använder kameran för att skanna din organisations konfigurationskod.',
    'Satchel använder Face ID för att låsa upp dina arbetsfiler.',
    'Satchel ansluter till din organisations server i det här nätverket.',
  ],
  tr: [
    'Satchel, kuruluşunuzun kurulum kodunu taramak için kamerayı kullanır.',
    'Satchel, iş dosyalarınızın kilidini açmak için Face ID’yi kullanır.',
    'Satchel, bu ağda kuruluşunuzun sunucusuna bağlanır.',
  ],
  'zh-Hans': [
    'Satchel 使用相机扫描您所在组织的设置码。',
    'Satchel 使用面容 ID 解锁您的工作文件。',
    'Satchel 会连接此网络中您所在组织的服务器。',
  ],
  'zh-Hant': [
    'Satchel 使用相機掃描您所屬組織的設定碼。',
    'Satchel 使用 Face ID 解鎖您的工作檔案。',
    'Satchel 會連線至此網路中您所屬組織的伺服器。',
  ],
};

export const usageDescriptions = (language: Language) => ({
  NSCameraUsageDescription: texts[language][0],
  NSFaceIDUsageDescription: texts[language][1],
  NSLocalNetworkUsageDescription: texts[language][2],
});
