// Model-labelled: Hindi spellings of well-known localities, as "Latin=Devanagari".

function parseSpellings(localitiesByCity: Record<string, string>) {
  return Object.entries(localitiesByCity).flatMap(([city, localities]) => {
    const [latinCity, hindiCity] = city.split('=');
    return localities.split(';').map((locality) => {
      const [latinName, hindiName] = locality.trim().split('=');
      return { latinQuery: `${latinName}, ${latinCity}`, hindiQuery: `${hindiName}, ${hindiCity}` };
    });
  });
}

/** The phonetic rules were tuned against this list. */
export const tuningSpellings = parseSpellings({
  'Mumbai=मुंबई': `Bandra West=बांद्रा वेस्ट; Andheri East=अंधेरी ईस्ट; Juhu=जुहू; Powai=पवई;
    Colaba=कोलाबा; Dadar=दादर; Worli=वर्ली; Lower Parel=लोअर परेल; Chembur=चेंबूर;
    Ghatkopar=घाटकोपर; Borivali=बोरीवली; Goregaon=गोरेगांव; Sion=सायन; Mira Road=मीरा रोड;
    Vile Parle=विले पार्ले; Vashi=वाशी; Santacruz=सांताक्रूज़; Nariman Point=नरीमन पॉइंट`,
  'Delhi=दिल्ली': `Lajpat Nagar=लाजपत नगर; Connaught Place=कनॉट प्लेस; Saket=साकेत; Hauz Khas=हौज़ खास;
    Dwarka=द्वारका; Karol Bagh=करोल बाग; Vasant Kunj=वसंत कुंज; Greater Kailash=ग्रेटर कैलाश;
    Laxmi Nagar=लक्ष्मी नगर; Rajouri Garden=राजौरी गार्डन; Chandni Chowk=चाँदनी चौक;
    Model Town=मॉडल टाउन; Defence Colony=डिफेंस कॉलोनी; Paharganj=पहाड़गंज; Pitampura=पीतमपुरा;
    South Extension=साउथ एक्सटेंशन; RK Puram=आर के पुरम; Civil Lines=सिविल लाइंस`,
  'Noida=नोएडा': 'Sector 62=सेक्टर 62; Sector 18=सेक्टर १८',
  'Gurgaon=गुड़गांव':
    'DLF Phase 3=डीएलएफ फेज 3; Sohna Road=सोहना रोड; Sushant Lok=सुशांत लोक; Cyber City=साइबर सिटी',
  'Bengaluru=बेंगलुरु': `Koramangala=कोरमंगला; Indiranagar=इंदिरानगर; Whitefield=व्हाइटफील्ड;
    Jayanagar=जयनगर; HSR Layout=एचएसआर लेआउट; Electronic City=इलेक्ट्रॉनिक सिटी; Hebbal=हेब्बल;
    Marathahalli=मराठाहल्ली; Yelahanka=येलहंका`,
  'Hyderabad=हैदराबाद': `Banjara Hills=बंजारा हिल्स; Gachibowli=गाचीबोवली; Kukatpally=कुकटपल्ली;
    Ameerpet=अमीरपेट; Secunderabad=सिकंदराबाद`,
  'Chennai=चेन्नई': 'T Nagar=टी नगर; Adyar=अडयार; Velachery=वेलाचेरी; Mylapore=मायलापुर; Tambaram=तांबरम',
  'Kolkata=कोलकाता':
    'Salt Lake=सॉल्ट लेक; Park Street=पार्क स्ट्रीट; Ballygunge=बालीगंज; Behala=बेहाला; Dum Dum=दमदम',
  'Pune=पुणे': `Kothrud=कोथरूड; Hinjewadi=हिंजेवाड़ी; Koregaon Park=कोरेगांव पार्क; Aundh=औंध;
    Hadapsar=हडपसर`,
  'Ahmedabad=अहमदाबाद': 'Navrangpura=नवरंगपुरा; Satellite=सैटेलाइट; Bopal=बोपल',
  'Lucknow=लखनऊ': 'Gomti Nagar=गोमती नगर; Hazratganj=हज़रतगंज; Alambagh=आलमबाग',
  'Jaipur=जयपुर': 'Malviya Nagar=मालवीय नगर; Mansarovar=मानसरोवर',
  'Patna=पटना': 'Kankarbagh=कंकड़बाग; Rajendra Nagar=राजेंद्र नगर',
  'Indore=इंदौर': 'Vijay Nagar=विजय नगर',
});

/** Written before the phonetic rules. docs/gazetteer.md reports its first measurement. */
export const holdoutSpellings = parseSpellings({
  'Mumbai=मुम्बई': `Malad West=मलाड वेस्ट; Kandivali East=कांदिवली ईस्ट; Mulund=मुलुंड; Kurla=कुर्ला;
    Versova=वर्सोवा; Lokhandwala=लोखंडवाला; Byculla=भायखला; Mahim=माहिम; Matunga=माटुंगा;
    Jogeshwari=जोगेश्वरी; Vikhroli=विक्रोली; Bhandup=भांडुप; Wadala=वडाला; Dharavi=धारावी;
    Malabar Hill=मालाबार हिल; Grant Road=ग्रांट रोड; Churchgate=चर्चगेट; Kharghar=खारघर`,
  'Delhi=दिल्ली': `Rohini=रोहिणी; Janakpuri=जनकपुरी; Mayur Vihar=मयूर विहार; Punjabi Bagh=पंजाबी बाग;
    Paschim Vihar=पश्चिम विहार; Okhla=ओखला; Shahdara=शाहदरा; Uttam Nagar=उत्तम नगर;
    Nehru Place=नेहरू प्लेस; Green Park=ग्रीन पार्क; New Friends Colony=न्यू फ्रेंड्स कॉलोनी;
    Kalkaji=कालकाजी; Sarojini Nagar=सरोजिनी नगर; Najafgarh=नजफगढ़; Mehrauli=महरौली;
    Dilshad Garden=दिलशाद गार्डन; Kashmere Gate=कश्मीरी गेट; Mukherjee Nagar=मुखर्जी नगर;
    Preet Vihar=प्रीत विहार; Daryaganj=दरियागंज; Shalimar Bagh=शालीमार बाग; Chhatarpur=छतरपुर`,
  'Noida=नोएडा': 'Sector 137=सेक्टर 137; Sector 50=सेक्टर-50',
  'Gurugram=गुरुग्राम': 'Sector 56=सेक्टर 56; Palam Vihar=पालम विहार; Golf Course Road=गोल्फ कोर्स रोड',
  'Ghaziabad=गाज़ियाबाद': 'Indirapuram=इंदिरापुरम; Vaishali=वैशाली; Vasundhara=वसुंधरा',
  'Bangalore=बैंगलोर': `Malleshwaram=मल्लेश्वरम; JP Nagar=जेपी नगर; BTM Layout=बीटीएम लेआउट;
    Banashankari=बनशंकरी; Rajajinagar=राजाजीनगर; Bellandur=बेलंदूर; Basavanagudi=बसवनगुड़ी;
    Sarjapur Road=सरजापुर रोड; Frazer Town=फ्रेज़र टाउन`,
  'Hyderabad=हैदराबाद': `Jubilee Hills=जुबली हिल्स; Madhapur=माधापुर; Kondapur=कोंडापुर;
    Begumpet=बेगमपेट; Hitech City=हाईटेक सिटी; Dilsukhnagar=दिलसुखनगर; Mehdipatnam=मेहदीपटनम`,
  'Chennai=चेन्नई': `Anna Nagar=अन्ना नगर; Guindy=गिंडी; Egmore=एग्मोर; Nungambakkam=नुंगमबक्कम;
    Porur=पोरूर; Besant Nagar=बेसेंट नगर`,
  'Kolkata=कोलकाता': `New Town=न्यू टाउन; Tollygunge=टॉलीगंज; Alipore=अलीपुर; Jadavpur=जादवपुर;
    Gariahat=गरियाहाट; Shyambazar=श्यामबाज़ार`,
  'Pune=पुणे': `Baner=बाणेर; Viman Nagar=विमान नगर; Wakad=वाकड; Kharadi=खराड़ी;
    Shivajinagar=शिवाजीनगर; Pimple Saudagar=पिंपले सौदागर`,
  'Ahmedabad=अहमदाबाद': 'Maninagar=मणिनगर; Vastrapur=वस्त्रापुर; Paldi=पालडी; Chandkheda=चांदखेड़ा',
  'Lucknow=लखनऊ': 'Aliganj=अलीगंज; Indira Nagar=इंदिरा नगर; Aminabad=अमीनाबाद',
  'Jaipur=जयपुर': 'Vaishali Nagar=वैशाली नगर; Jagatpura=जगतपुरा; Jhotwara=झोटवाड़ा',
  'Bhopal=भोपाल': 'Arera Colony=अरेरा कॉलोनी; Kolar Road=कोलार रोड',
  'Kanpur=कानपुर': 'Kidwai Nagar=किदवई नगर; Swaroop Nagar=स्वरूप नगर',
  'Varanasi=वाराणसी': 'Sarnath=सारनाथ; Bhelupur=भेलूपुर',
  'Nagpur=नागपुर': 'Sitabuldi=सीताबर्डी; Dharampeth=धरमपेठ',
});
