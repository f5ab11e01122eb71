// Each table maps a key of ITEM_ICONS to comma-separated phrases. An earlier key wins a tie, so
// "Car insurance" is insurance and "Car loan" is a car. A phrase also matches its plural in -s.

export const INCOME_KEYWORDS = {
    bonus: 'bonus, commission, tip, overtime, prize',
    pay: 'pay, paycheck, paycheque, payday, payroll, salary, wage',
    invoice: 'invoice, freelance, client, consulting, contract, retainer, royalty, royalties',
    growth: 'dividend, interest, investment, stock, share',
    umbrella: 'pension, annuity, retirement, social security',
    home: 'rent, rental, tenant, lodger, airbnb',
    family: 'child, maternity, paternity, alimony',
    education: 'scholarship, bursary, stipend, student, tutoring',
    tax: 'tax, irs, hmrc',
    gift: 'gift, birthday, inheritance',
    cash: 'cash, cashback, refund, rebate, benefit, allowance, sale, universal credit, dwp',
};

export const EXPENSE_KEYWORDS = {
    insurance:
        'insurance, geico, allstate, state farm, progressive, aviva, admiral, direct line, axa',
    building: 'property tax, council tax, council, hoa, service charge, ground rent, office',
    tax: 'tax, taxes, irs, hmrc, vat, accountant, national insurance',
    umbrella: 'emergency, rainy day, safety net, pension, retirement, 401k, ira',
    internet:
        'internet, broadband, wifi, wi-fi, fiber, fibre, comcast, xfinity, spectrum, starlink, ' +
        'virgin media, bt, talktalk, plusnet',
    phone: 'phone, mobile, cell, iphone, sim, verizon, at&t, vodafone, ee, o2, giffgaff',
    electricity:
        'electric, electricity, power, energy, utility, utilities, solar, pg&e, con edison, ' +
        'edf, e.on, octopus, ovo',
    water: 'water, sewer, sewage, severn trent, united utilities',
    fuel: 'fuel, petrol, diesel, gasoline, gas station, shell, chevron, exxon, bp, esso',
    gas: 'gas, heating, boiler, propane',
    waste: 'trash, garbage, waste, recycling, bin',
    music: 'music, spotify, tidal, deezer, audible, siriusxm, piano, guitar',
    tv:
        'tv, television, streaming, cable, netflix, hulu, disney, hbo, youtube, paramount, ' +
        'peacock, prime video, sky',
    games: 'game, gaming, xbox, playstation, nintendo, steam',
    cloud: 'cloud, icloud, dropbox, google one, hosting, domain',
    computer: 'computer, laptop, macbook, ipad, software, adobe, microsoft',
    news: 'news, newspaper, magazine, book, kindle, new york times, economist',
    pets: 'pet, dog, cat, vet, puppy, chewy',
    health:
        'health, healthcare, medical, doctor, dentist, dental, pharmacy, prescription, therapy, ' +
        'optician, hospital, bupa, cvs',
    fitness: 'gym, fitness, yoga, pilates, swimming, peloton, puregym, crossfit, strava',
    education: 'school, tuition, college, university, student, course, lesson, tutor',
    family: 'childcare, daycare, day care, nursery, nanny, babysitter, child, children, kid, baby',
    dining:
        'restaurant, dining, dinner, lunch, takeaway, takeout, eating out, doordash, deliveroo, ' +
        'uber eats, just eat',
    coffee: 'coffee, cafe, starbucks, costa, pret',
    groceries:
        'grocery, groceries, food, supermarket, everyday, walmart, costco, kroger, trader joe, ' +
        'tesco, sainsbury, asda, morrisons, waitrose, aldi, lidl',
    travel: 'travel, holiday, vacation, trip, flight, hotel, honeymoon, airbnb',
    transit:
        'train, rail, railcard, bus, subway, metro, transit, transport, commute, season ticket, ' +
        'oyster, tfl, amtrak, uber, lyft, taxi',
    car: 'car, auto, vehicle, truck, van, parking, toll, mot, dmv, dvla, road tax',
    repairs: 'repair, maintenance, renovation, diy, plumber, roof, kitchen, home depot, b&q',
    garden: 'garden, gardener, lawn, yard, landscaping',
    home: 'rent, mortgage, home, house, apartment, landlord, letting, down payment, furniture',
    gift: 'gift, present, birthday, christmas, xmas',
    heart: 'charity, donation, giving, church, tithe, wedding',
    clothes: 'clothes, clothing, shoe, uniform, laundry',
    beauty: 'hair, haircut, barber, salon, nail, beauty',
    tickets: 'ticket, cinema, movie, concert, theater, theatre, festival, entertainment',
    card: 'card, credit, visa, mastercard, amex, barclaycard, capital one, klarna, paypal',
    shopping: 'shopping, amazon, ebay, etsy, ikea, argos',
    growth: 'invest, investing, investment, stock, isa, brokerage, vanguard, fidelity, interest',
    cash: 'cash, loan, debt, allowance, pocket money',
    subscription: 'subscription, membership, dues, patreon',
};
