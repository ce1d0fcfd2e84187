export const tracking = {
  tracking: {
    badge: 'Seuranta',
    toggle: 'Seuraa sijaintiani',
    toggleDetail: 'Vuoron loppuun, kun sovellus on auki',
    required: 'Yrityksesi tallentaa sijaintisi vuoron aikana.',
    consentTitle: 'Tallennetaanko sijaintisi?',
    consentMessage:
      'Vuoron alusta loppuun sijaintisi tallennetaan minuutin tai 50 metrin välein ja vain, kun tämä sovellus on auki. Yrityksesi työnjohtajat ja pääkäyttäjät näkevät sen vuoron reittinä. Voit tehdä töitä ja kirjata kuormia, valitsitpa kummin tahansa.',
    consentAccept: 'Salli seuranta',
    consentDecline: 'Jatka ilman',
    denied: 'Sijaintia ei sallittu, joten tätä vuoroa ei seurata.',
  },
  shiftRoute: {
    title: 'Vuoron reitti',
    distance: 'Matka',
    timeOnSite: 'Aika työmaalla',
    points: 'Pisteet',
    drawing: 'Reitin piirros, pohjoinen ylhäällä',
    start: 'Ensimmäinen piste {{time}}',
    end: 'Viimeinen piste {{time}}',
    gap: 'Ei pisteitä yli {{minutes}} minuuttiin',
    empty: 'Sijaintia ei ole tallennettu',
    emptyMessage: 'Pisteitä tallennetaan vain, kun seuranta on päällä ja sovellus on auki.',
  },
};
