import type { en } from './en';

export const tr: typeof en = {
  accountMail: {
    signIn: {
      subject: 'Turnout’a giriş yap',
      text: 'Bu kodu uygulamaya yaz ya da bağlantıyı telefonunda aç. Tek kullanımlıktır ve 10 dakika geçerlidir.',
      action: 'Giriş yap',
      footnote: 'Bunu sen istemediysen dikkate alma. Kodu ve bağlantıyı kimseyle paylaşma.',
    },
    confirmEmail: {
      subject: 'Turnout için e-postanı doğrula',
      text: 'Maç hatırlatmalarını ve iptalleri e-postayla almak için Turnout’ta Ayarlar’ı aç, “E-postanı doğrula” seçeneğine dokun ve bu kodu yaz. Kod 24 saat geçerlidir.',
      footnote: 'Turnout’a sen kaydolmadıysan bunu dikkate alma. Kodu kimseyle paylaşma.',
    },
    deleteAccount: {
      subject: 'Turnout hesabını sil',
      text: 'Bu kodu, hesabını silmek istediğin sayfaya yaz. Kod 10 dakika geçerlidir.',
      footnote: 'Bunu sen istemediysen dikkate alma, hesabın silinmez. Kodu kimseyle paylaşma.',
    },
  },
  answerPage: {
    greeting: 'Merhaba {{name}}, geliyor musun? Tek dokunuşla takımına haber ver.',
    noMatchTitle: 'Yaklaşan maç yok',
    noMatch: 'Bu bağlantıyı sakla, {{name}}. Yeni maçlar burada görünecek.',
    map: 'Harita',
    saved: {
      going: 'Geliyorsun.',
      waiting: 'Kadro dolu. Bekleme listesinde {{place}}. sıradasın.',
      notGoing: 'Gelmiyorsun.',
    },
    moved: 'Bu maçın zamanı değişti. Lütfen yeniden yanıt ver.',
    footnote: 'Bu bağlantı senin adına yanıt verir, kimseyle paylaşma. Saat dilimi: {{timeZone}}.',
    goneTitle: 'Bu bağlantı artık geçersiz',
    gone: 'Takım yöneticinden yenisini iste.',
  },
  appLinkPages: {
    join: {
      title: 'Bir takıma davet edildin',
      message:
        'Bu daveti Turnout’ta aç ya da uygulamada “Takıma katıl” seçeneğine dokunup bu kodu yaz.',
    },
    signIn: {
      title: 'Turnout’a giriş yap',
      message:
        'Bu bağlantıyı Turnout’un yüklü olduğu telefonda aç ya da e-postadaki kodu uygulamaya yaz.',
    },
    match: {
      title: 'Bu maçı gör',
      message: 'Yanıt vermek ve kimlerin geldiğini görmek için Turnout’ta aç.',
    },
    open: 'Turnout’u aç',
    appStore: 'App Store’dan indir',
    playStore: 'Google Play’den indir',
  },
  calendarFeed: { answer: 'Yanıtın: {{standing}}', map: 'Harita: {{url}}' },
  errorPage: {
    title: 'İşlem yapılamadı',
    notFound: 'Bağlantının eksiksiz olduğunu kontrol et ya da yenisini iste.',
    badRequest: 'Geri dön, sayfayı yenile ve tekrar dene.',
  },
  publicPages: {
    operator: 'Bu hizmet {{name}} tarafından sunulur.',
    contact: 'Sorular ve talepler:',
    privacy: {
      title: 'Gizlilik politikası',
      sections: {
        account: {
          heading: 'Hakkında neleri saklıyoruz',
          text: 'E-posta adresini, adını, dil ve hatırlatma ayarlarını, geri okunamayacak biçimde şifreni ve bildirim belirteçleriyle birlikte oturumlarını. Premium satın alırsan mağazanın satın alma referansını saklarız; nasıl ödediğini hiçbir zaman görmeyiz.',
        },
        team: {
          heading: 'Takımın neleri görür',
          text: 'Üyeler fotoğraflarıyla birlikte kadroyu, maçları, yanıtları, sonuçları ve masrafları görür. E-posta adresini hiçbir zaman görmezler. Kişisel yanıt bağlantısına veya takvim bağlantısına sahip olan herkes, o bağlantıdaki maçları görür.',
        },
        use: {
          heading: 'Ne için kullanılır',
          text: 'Yalnızca Turnout’u sen ve takımların için çalıştırmak amacıyla. Verilerini satmayız, onlardan profil çıkarmayız. E-postalarımızı e-posta sağlayıcımız iletir, satın almaları Apple veya Google doğrular. Takım e-postaları Ayarlar’dan kapatılabilir. Kullandığın sürüm reklam gösteriyorsa reklam sağlayıcısına hesabından veya takımlarından hiçbir bilgi vermeyiz.',
        },
        phone: {
          heading: 'Telefonunda',
          text: 'Uygulama çevrimdışı çalışabilmek için takımlarının bir kopyasını tutar ve çıkış yaptığında siler. Konumunu veya rehberini okumaz. Yüklenen fotoğraflardaki konum verileri silinir. Afişler telefonunda hazırlanır ve sunucuya yüklenmez.',
        },
        deletion: {
          heading: 'Ne kadar süre saklıyoruz',
          text: 'Sen hesabını silene kadar. Sildiğinde adresin, fotoğrafların ve oturumların hemen kaldırılır. Adın, yazıldığı şekliyle takımlarının geçmişinde kalır. Yedekler, yenileriyle değiştirilene kadar eski verileri içerir.',
        },
        rights: {
          heading: 'Hakların',
          text: 'Bilgilerini kendin düzeltebilir, hesabını kendin silebilirsin. Bizden verilerinin bir kopyasını isteyebilir, kullanılmalarına itiraz edebilir ve ülkendeki veri koruma kurumuna şikâyette bulunabilirsin.',
        },
      },
    },
    terms: {
      title: 'Kullanım koşulları',
      sections: {
        service: {
          heading: 'Hizmet',
          text: 'Turnout, amatör takımların maç planlamasına ve kayıt tutmasına yardımcı olur. Kesintisiz çalışması için uğraşırız, ancak her zaman çalışacağının veya her hatırlatmanın ulaşacağının sözünü veremeyiz. Turnout üzerinden para geçmez; yalnızca kimin ödediği not edilir.',
        },
        content: {
          heading: 'Eklediklerin',
          text: 'Sana ait kalır. Bunları saklamamıza ve takımına göstermemize izin verirsin. Başkalarının adlarını ve fotoğraflarını yalnızca kendi onaylarıyla, çocuklarınkini ise velilerinin onayıyla ekle. Yasa dışı veya hakaret içeren hiçbir şey ekleme.',
        },
        premium: {
          heading: 'Premium',
          text: 'Premium, App Store veya Google Play üzerinden tek bir takım için alınan bir aboneliktir. Sen o mağazada iptal edene kadar yenilenir; iadeleri de mağaza yapar. Hesabını veya takımını silmek aboneliği iptal etmez.',
        },
        ending: {
          heading: 'Sona erme',
          text: 'Hesabını istediğin zaman silebilirsin. Bu koşulları ihlal eden bir hesabı kapatabiliriz. Buradaki hiçbir hüküm, tüketici olarak yasal haklarını sınırlamaz.',
        },
      },
    },
    deletion: {
      title: 'Hesabını sil',
      effects:
        'E-posta adresin, fotoğrafların ve oturumların silinir, takımlarından ayrılırsın. Adın takımların geçmişinde kalır.',
      subscription: 'Premium için ödeme yapıyorsan App Store’dan veya Google Play’den de iptal et.',
      email: 'E-posta',
      sendCode: 'E-postama kod gönder',
      sent: '{{email}} adresine ait bir hesap varsa kod yolda. Kod 10 dakika geçerlidir.',
      code: 'Kod',
      continue: 'Devam',
      startAgain: 'Yeni kod iste',
      lastStep: '{{email}} adresine ait hesap silinecek. Bu işlem geri alınamaz.',
      successor: 'Senden sonra {{team}} takımını kim yönetecek?',
      teamGoes: 'Takımda hesabı olan başka kimse olmadığı için {{team}} tüm geçmişiyle silinecek.',
      confirm: 'Hesabı sil',
      done: 'Hesabın silindi.',
    },
  },
  teamMail: {
    intro: {
      reminder: 'Merhaba {{name}}, maç saati yaklaşıyor.',
      nudge: 'Merhaba {{name}}, takımın gelip gelemeyeceğini öğrenmek istiyor.',
      cancelled: 'Merhaba {{name}}, fikstürde iptal var.',
      reinstated: 'Merhaba {{name}}, iptal geri alındı, oynuyoruz.',
      moved: 'Merhaba {{name}}, yeni maç zamanını not et.',
      newVenue: 'Merhaba {{name}}, yeni maç yerini not et.',
      movedUp: 'Merhaba {{name}}, haberler iyi.',
      short: 'Merhaba {{name}}, takımın gereken oyuncu sayısının altına düştü.',
    },
    map: 'Haritayı aç',
    answer: 'Şimdi yanıtla',
    openApp: 'Turnout’ta aç',
    footnote: 'Bu e-postayı {{team}} üyesi olduğun için alıyorsun. Saat dilimi: {{timeZone}}.',
    unsubscribe: {
      action: 'Takım e-postalarını kapat',
      title: 'Takım e-postaları kapatılsın mı?',
      warning:
        'Artık hiçbir takımın için hatırlatma, iptal veya değişiklik e-postası almayacaksın.',
      doneTitle: 'Takım e-postaları kapalı',
      done: 'Turnout’ta Ayarlar’dan yeniden açabilirsin.',
      goneTitle: 'Bu bağlantı artık geçersiz',
      gone: 'Daha yeni bir e-postadaki bağlantıyı kullan ya da takım e-postalarını Turnout’ta Ayarlar’dan kapat.',
    },
  },
};
