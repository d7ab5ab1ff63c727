import type { Language } from '../contract/protocol';

type Texts = [
  camera: string,
  microphone: string,
  photos: string,
  faceId: string,
  localNetwork: string,
];

// Model-translated. iOS shows these in its own prompts; Android words its prompts itself.
const texts: Record<Language, Texts> = {
  en: [
    'Satchel uses the camera for work photos and videos, and to scan your organisation’s set-up code.',
    'Satchel uses the microphone for the sound of your videos.',
    'Satchel reads only the photos and videos that you choose to upload.',
    'Satchel uses Face ID to unlock your work files.',
    'Satchel connects to your organisation’s server on this network.',
  ],
  ar: [
    'يستخدم Satchel الكاميرا لالتقاط صور وفيديوهات العمل ولمسح رمز الإعداد الخاص بمؤسستك.',
    'يستخدم Satchel الميكروفون لتسجيل صوت فيديوهاتك.',
    'يقرأ Satchel فقط الصور والفيديوهات التي تختار رفعها.',
    'يستخدم Satchel ميزة Face ID لفتح قفل ملفات عملك.',
    'يتصل Satchel بخادم مؤسستك على هذه الشبكة.',
  ],
  cs: [
    'Satchel používá fotoaparát k pořizování pracovních fotek a videí a k načtení nastavovacího kódu vaší organizace.',
    'Satchel používá mikrofon k záznamu zvuku vašich videí.',
    'Satchel čte jen fotky a videa, které vyberete k nahrání.',
    'Satchel používá Face ID k odemknutí vašich pracovních souborů.',
    'Satchel se v této síti připojuje k serveru vaší organizace.',
  ],
  de: [
    'Satchel verwendet die Kamera für dienstliche Fotos und Videos und um den Einrichtungscode Ihrer Organisation zu scannen.',
    'Satchel verwendet das Mikrofon für den Ton Ihrer Videos.',
    'Satchel liest nur die Fotos und Videos, die Sie zum Hochladen auswählen.',
    'Satchel verwendet Face ID, um Ihre Arbeitsdateien zu entsperren.',
    'Satchel verbindet sich in diesem Netzwerk mit dem Server Ihrer Organisation.',
  ],
  es: [
    'Satchel usa la cámara para hacer fotos y vídeos de trabajo y escanear el código de configuración de tu organización.',
    'Satchel usa el micrófono para el sonido de tus vídeos.',
    'Satchel solo lee las fotos y los vídeos que eliges subir.',
    'Satchel usa Face ID para desbloquear tus archivos de trabajo.',
    'Satchel se conecta al servidor de tu organización en esta red.',
  ],
  fr: [
    'Satchel utilise l’appareil photo pour vos photos et vidéos professionnelles et pour scanner le code de configuration de votre organisation.',
    'Satchel utilise le micro pour le son de vos vidéos.',
    'Satchel ne lit que les photos et vidéos que vous choisissez d’importer.',
    'Satchel utilise Face ID pour déverrouiller vos fichiers professionnels.',
    'Satchel se connecte au serveur de votre organisation sur ce réseau.',
  ],
  it: [
    'Satchel usa la fotocamera per foto e video di lavoro e per scansionare il codice di configurazione della tua organizzazione.',
    'Satchel usa il microfono per l’audio dei tuoi video.',
    'Satchel legge solo le foto e i video che scegli di caricare.',
    'Satchel usa Face ID per sbloccare i tuoi file di lavoro.',
    'Satchel si connette al server della tua organizzazione su questa rete.',
  ],
  ja: [
    'Satchelは業務用の写真や動画の撮影と、組織のセットアップコードの読み取りにカメラを使用します。',
    'Satchelは動画の音声を録音するためにマイクを使用します。',
    'Satchelはアップロードするために選択した写真と動画のみを読み取ります。',
    'Satchelは業務ファイルのロックを解除するためにFace IDを使用します。',
    'Satchelはこのネットワーク上にある組織のサーバーに接続します。',
  ],
  ko: [
    'Satchel은 업무용 사진과 동영상을 촬영하고 조직의 설정 코드를 스캔하기 위해 카메라를 사용합니다.',
    'Satchel은 동영상의 소리를 녹음하기 위해 마이크를 사용합니다.',
    'Satchel은 업로드하려고 선택한 사진과 동영상만 읽습니다.',
    'Satchel은 업무 파일의 잠금을 해제하기 위해 Face ID를 사용합니다.',
    'Satchel은 이 네트워크에 있는 조직의 서버에 연결합니다.',
  ],
  nl: [
    'Satchel gebruikt de camera voor foto’s en video’s voor je werk en om de installatiecode van je organisatie te scannen.',
    'Satchel gebruikt de microfoon voor het geluid van je video’s.',
    'Satchel leest alleen de foto’s en video’s die je kiest om te uploaden.',
    'Satchel gebruikt Face ID om je werkbestanden te ontgrendelen.',
    'Satchel maakt op dit netwerk verbinding met de server van je organisatie.',
  ],
  pl: [
    'Satchel używa aparatu do robienia służbowych zdjęć i filmów oraz do zeskanowania kodu konfiguracji Twojej organizacji.',
    'Satchel używa mikrofonu do nagrywania dźwięku w filmach.',
    'Satchel odczytuje tylko zdjęcia i filmy, które wybierzesz do przesłania.',
    'Satchel używa Face ID do odblokowywania Twoich plików służbowych.',
    'Satchel łączy się w tej sieci z serwerem Twojej organizacji.',
  ],
  'pt-BR': [
    'O Satchel usa a câmera para fotos e vídeos de trabalho e para ler o código de configuração da sua organização.',
    'O Satchel usa o microfone para o som dos seus vídeos.',
    'O Satchel lê apenas as fotos e os vídeos que você escolhe enviar.',
    'O Satchel usa o Face ID para desbloquear seus arquivos de trabalho.',
    'O Satchel se conecta ao servidor da sua organização nesta rede.',
  ],
  ru: [
    'Satchel использует камеру для рабочих фото и видео и для сканирования кода настройки вашей организации.',
    'Satchel использует микрофон для записи звука в видео.',
    'Satchel читает только те фото и видео, которые вы выбрали для загрузки.',
    'Satchel использует Face ID для разблокировки ваших рабочих файлов.',
    'Satchel подключается к серверу вашей организации в этой сети.',
  ],
  sv: [
    'Satchel använder kameran för bilder och videor i arbetet och för att skanna din organisations konfigurationskod.',
    'Satchel använder mikrofonen för ljudet i dina videor.',
    'Satchel läser bara de bilder och videor som du väljer att ladda upp.',
    'Satchel använder Face ID för att låsa upp dina arbetsfiler.',
    'Satchel ansluter till din organisations server i det här nätverket.',
  ],
  tr: [
    'Satchel, iş fotoğrafları ve videoları çekmek ve kuruluşunuzun kurulum kodunu taramak için kamerayı kullanır.',
    'Satchel, videolarınızın sesi için mikrofonu kullanır.',
    'Satchel yalnızca yüklemek için seçtiğiniz fotoğraf ve videoları okur.',
    'Satchel, iş dosyalarınızın kilidini açmak için Face ID’yi kullanır.',
    'Satchel, bu ağda kuruluşunuzun sunucusuna bağlanır.',
  ],
  'zh-Hans': [
    'Satchel 使用相机拍摄工作照片和视频，并扫描您所在组织的设置码。',
    'Satchel 使用麦克风录制视频的声音。',
    'Satchel 只读取您选择上传的照片和视频。',
    'Satchel 使用面容 ID 解锁您的工作文件。',
    'Satchel 会连接此网络中您所在组织的服务器。',
  ],
  'zh-Hant': [
    'Satchel 使用相機拍攝工作照片和影片，並掃描您所屬組織的設定碼。',
    'Satchel 使用麥克風錄製影片的聲音。',
    'Satchel 只會讀取您選擇上傳的照片和影片。',
    'Satchel 使用 Face ID 解鎖您的工作檔案。',
    'Satchel 會連線至此網路中您所屬組織的伺服器。',
  ],
};

export const usageDescriptions = (language: Language) => ({
  NSCameraUsageDescription: texts[language][0],
  NSMicrophoneUsageDescription: texts[language][1],
  NSPhotoLibraryUsageDescription: texts[language][2],
  NSFaceIDUsageDescription: texts[language][3],
  NSLocalNetworkUsageDescription: texts[language][4],
});
