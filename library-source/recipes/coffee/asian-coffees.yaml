- id: vietnamese-iced-coffee
  name: Vietnamese Iced Coffee
  aliases: [Cà Phê Sữa Đá]
  sourceId: traditional
  tags: [Iced, Regional, Sweet, Brewed, Classic]
  glass: Highball
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: robusta ground coffee, amount: 22, unit: g, note: Medium-fine grind }
    - { name: sweetened condensed milk, amount: 30, unit: ml }
    - { name: hot water, amount: 120, unit: ml, note: Just off the boil }
    - { name: ice, unit: to_taste }
  steps:
    - Spoon the condensed milk into a short glass. Set a phin filter on it, add the ground coffee and rest the press on top.
    - Wet the grounds with a splash of the hot water and let them swell for 45 seconds.
    - Add the rest, put on the lid and leave it to drip for about 5 minutes.
    - Beat the coffee and milk together with a spoon, then pour into a tall glass crammed with ice.
  servingTip: Let the ice melt for a minute before you start, and sip slowly, since robusta has about twice the usual caffeine.
  info: Bitter, chocolaty robusta and condensed milk are each too much alone and just right together. The phin should drip, not stream; if it empties in two minutes, grind finer.
  illustrationSpec:
    colors: ['#7C4820', '#B9854D', '#EBD3A4']
    texture: creamy
    ice: crushed
    effects: [straw]

- id: vietnamese-egg-coffee
  name: Vietnamese Egg Coffee
  aliases: [Cà Phê Trứng]
  sourceId: traditional
  tags: [Regional, Dessert, Creamy, Hot]
  glass: Small glass
  servings: 2
  prepMinutes: 15
  ingredients:
    - { name: robusta ground coffee, amount: 30, unit: g }
    - { name: egg yolk, amount: 36, unit: g, note: At room temperature }
    - { name: sweetened condensed milk, amount: 45, unit: ml }
    - { name: hot water, amount: 180, unit: ml }
    - { name: vanilla extract, amount: 0.25, unit: tsp, isOptional: true }
    - { name: cocoa powder, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Start the ground coffee and hot water dripping through a phin or a small paper filter.
    - Meanwhile, beat the egg yolk, condensed milk and vanilla with an electric mixer for 5 minutes, until tripled and falling in ribbons.
    - Divide the coffee among small glasses and test a drop of the egg cream on it. If it sinks, beat a little longer.
    - Spoon on the rest and dust with cocoa.
  servingTip: Stand each glass in a bowl of hot water, as Hanoi cafés do, and dig down through both layers with a spoon.
  info: Hanoi's Café Giảng dates the recipe to the 1940s, when milk was scarce, and it tastes like liquid tiramisu. The yolk stays raw, so use pasteurized eggs for anyone pregnant, very young, elderly or with a weakened immune system.
  illustrationSpec:
    colors: ['#F6DC96', '#43210E']
    isLayered: true
    texture: creamy
    topping: cream
    toppingColor: '#F9E4A6'
    dusting: cocoa
    effects: [steam]

- id: vietnamese-coconut-coffee
  name: Vietnamese Coconut Coffee
  aliases: [Cà Phê Dừa, Cà Phê Cốt Dừa]
  sourceId: traditional
  tags: [Frozen, Iced, Regional, Tropical, Sweet]
  glass: Tumbler
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: coffee, amount: 60, unit: ml, note: 'Very strong, cooled' }
    - { name: coconut milk, amount: 80, unit: ml, note: 'Full-fat, canned' }
    - { name: sweetened condensed milk, amount: 37.5, unit: ml }
    - { name: ice, amount: 170, unit: g }
    - {
        name: shredded coconut,
        amount: 1,
        unit: tsp,
        note: 'Toasted, to garnish',
        isOptional: true,
      }
  steps:
    - Shake the coffee in a small jar for 20 seconds, until it has a tan froth.
    - Blend the coconut milk, condensed milk and ice for about 30 seconds, to a snow stiff enough to hold a peak.
    - Pile the snow into a glass and pour the coffee around it, leaving the summit white.
    - Sprinkle with the shredded coconut.
  servingTip: Begin with a spoon and switch to a straw as it melts.
  info: This modern Hanoi favorite is half coffee and half coconut sorbet. Shake the can before measuring, and do not use the thin coconut drink sold in cartons, which blends up icy.
  illustrationSpec:
    colors: ['#FBF6EC', '#C79D6C', '#5A3015']
    texture: frozen
    dusting: coconut
    effects: [straw]

- id: vietnamese-salt-coffee
  name: Vietnamese Salt Coffee
  aliases: [Cà Phê Muối]
  sourceId: traditional
  tags: [Iced, Regional, Creamy, Brewed]
  glass: Rocks
  servings: 1
  prepMinutes: 10
  ingredients:
    - { name: robusta ground coffee, amount: 20, unit: g }
    - { name: heavy cream, amount: 45, unit: ml, note: Cold }
    - { name: salt, amount: 0.125, unit: tsp, note: Fine }
    - { name: sweetened condensed milk, amount: 22.5, unit: ml }
    - { name: hot water, amount: 100, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Put the condensed milk in a heatproof glass and brew the ground coffee over it with the hot water in a phin, about 5 minutes.
    - While it drips, whisk the cream with the salt until it is as thick as pancake batter. It should taste plainly salty.
    - Stir the coffee into the condensed milk and add a few cubes of ice.
    - Pour the salted cream over the top.
  servingTip: Try one sip through the cream, then stir it in and notice how the bitterness drops away.
  info: Salt coffee comes from Huế, in central Vietnam. Salt dulls the tongue's sense of bitterness, so the harsh edge of robusta turns into something like salted caramel.
  illustrationSpec:
    colors: ['#A06A38', '#62361A']
    texture: creamy
    ice: cubed
    topping: cream

- id: south-indian-filter-coffee
  name: South Indian Filter Coffee
  aliases: [Kaapi, Madras Coffee]
  sourceId: traditional
  tags: [Regional, Brewed, Hot, Breakfast, Creamy]
  glass: Small glass
  servings: 2
  prepMinutes: 25
  ingredients:
    - { name: dark roast ground coffee, amount: 20, unit: g, note: Fine grind }
    - { name: roasted chicory, amount: 5, unit: g, note: Finely ground }
    - { name: whole milk, amount: 240, unit: ml }
    - { name: hot water, amount: 130, unit: ml, note: Boiling }
    - { name: sugar, amount: 1, unit: tbsp }
  steps:
    - Mix the ground coffee and chicory in the top of a South Indian filter and press lightly with its disk.
    - Pour in the hot water, cover, and wait about 20 minutes for the thick decoction to collect below.
    - Bring the milk just to a boil.
    - Share the decoction and sugar among tumblers and add the milk.
    - Pour each one into a second cup and back, from a little higher every time, until a tall froth stands on it.
  servingTip: Serve it after idli or dosa, in a steel tumbler set in its wide dabarah if you have one.
  info: Chicory slows the drip and thickens the decoction, so a little of it flavors a lot of milk. Never boil the decoction itself. A Vietnamese phin is the closest substitute for the filter.
  illustrationSpec:
    colors: ['#C6935C', '#A16A35']
    texture: creamy
    topping: foam
    toppingColor: '#E9CFA6'
    effects: [steam]

- id: sukku-kaapi
  name: Sukku Kaapi
  aliases: [Chukku Kappi, Dry Ginger Coffee]
  sourceId: traditional
  tags: [Regional, Spicy, Hot, Brewed, Plant-based]
  glass: Tea glass
  servings: 2
  prepMinutes: 15
  ingredients:
    - { name: ground ginger, amount: 1, unit: tsp }
    - { name: jaggery, amount: 30, unit: g, note: Palm jaggery if possible }
    - { name: ground coffee, amount: 2, unit: tsp }
    - { name: coriander seeds, amount: 1, unit: tsp }
    - { name: black peppercorns, amount: 0.5, unit: tsp }
    - { name: water, amount: 420, unit: ml }
    - { name: tulsi, amount: 1, unit: tsp, isOptional: true }
  steps:
    - Crack the coriander seeds and peppercorns coarsely in a mortar.
    - Melt the jaggery in the water over medium heat, add the cracked spices and the ginger, and simmer for 6 minutes.
    - Stir in the ground coffee and tulsi, turn off the heat and cover for 3 minutes.
    - Strain into glasses, leaving the sediment in the pan.
  servingTip: Make it on a rainy evening, with banana chips or a hot lentil vada.
  info: Sukku is Tamil for dried ginger, which burns deeper than fresh. Coffee is only a seasoning in this Kerala-style version, and many homes in Tamil Nadu leave it out altogether.
  illustrationSpec:
    colors: ['#94561F', '#552A0E']
    texture: cloudy
    effects: [steam]

- id: kopi
  name: Kopi
  aliases: [Singapore Coffee, Nanyang Coffee]
  sourceId: traditional
  tags: [Regional, Brewed, Sweet, Hot, Breakfast]
  glass: Coffee cup
  servings: 2
  prepMinutes: 10
  ingredients:
    - { name: robusta ground coffee, amount: 32, unit: g, note: Nanyang roast if possible }
    - { name: sweetened condensed milk, amount: 50, unit: ml }
    - { name: hot water, amount: 420, unit: ml, note: Just off the boil }
  steps:
    - Stir the ground coffee with about three quarters of the hot water in a tall pot and steep for 4 minutes.
    - Pour it through a cloth coffee sock into another pot, then pass it through the same sock again.
    - Divide the condensed milk among warmed cups and pour the coffee on top.
    - Thin each cup with the remaining water and stir briskly.
  servingTip: The full kopitiam breakfast adds kaya toast and soft-boiled eggs with soy sauce and white pepper.
  info: Beans for Singapore's coffee shops are roasted with sugar and margarine, which gives a dark, buttery cup. Plain kopi always has condensed milk; kopi O is black with sugar, and kopi C takes evaporated milk.
  illustrationSpec:
    colors: ['#A87040', '#7C4921']
    texture: creamy
    effects: [steam]

- id: kopi-tubruk
  name: Kopi Tubruk
  aliases: [Indonesian Mud Coffee]
  sourceId: traditional
  tags: [Regional, Brewed, Hot]
  glass: Glass mug
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: ground coffee, amount: 14, unit: g, note: Fine grind }
    - { name: sugar, amount: 2, unit: tsp, isOptional: true }
    - { name: hot water, amount: 200, unit: ml, note: Boiling }
  steps:
    - Put the ground coffee and sugar straight into a heatproof glass.
    - Pour on the hot water the moment it leaves the boil, and stir well. Cooler water leaves the grounds floating.
    - Cover with a saucer for 5 minutes, until they have sunk into a firm layer.
    - Sip from the top without stirring again.
  servingTip: Fried bananas are the usual company, and the last finger of coffee stays in the glass.
  info: Tubruk means to collide, which is all that happens to the coffee and water. It is the everyday cup of Java and Bali, thick and earthy, and suits a Sumatran bean.
  illustrationSpec:
    colors: ['#553018', '#1F0F07']
    texture: cloudy
    topping: crema
    toppingColor: '#9C6A3C'
    effects: [steam]

- id: es-kopi-susu
  name: Es Kopi Susu
  aliases: [Kopi Susu Gula Aren]
  sourceId: traditional
  tags: [Iced, Regional, Latte, Sweet]
  glass: Can glass
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: palm sugar syrup, amount: 22.5, unit: ml }
    - { name: milk, amount: 120, unit: ml, note: Cold }
    - { name: evaporated milk, amount: 30, unit: ml }
    - { name: ice, unit: to_taste }
  steps:
    - Pool the palm sugar syrup in the bottom of a glass and bury it in ice.
    - Mix the milk with the evaporated milk and pour them in gently, so that the syrup stays put.
    - Top with the espresso, and stir from the very bottom before drinking.
  servingTip: Have it in the afternoon with roti bakar, thick toast filled with chocolate and grated cheese.
  info: Iced milk coffee with palm sugar swept Jakarta in the late 2010s, much of it delivered by motorbike. Look for gula aren, a very dark palm sugar with a smoky, toffee taste.
  illustrationSpec:
    colors: ['#8C562A', '#D9B68A', '#F3E6D0', '#6A3512']
    texture: creamy
    ice: cubed
    effects: [straw]

- id: thai-iced-coffee
  name: Thai Iced Coffee
  aliases: [Oliang]
  sourceId: traditional
  tags: [Iced, Regional, Sweet, Brewed, Smoky]
  glass: Collins
  servings: 2
  prepMinutes: 28
  ingredients:
    - { name: robusta ground coffee, amount: 35, unit: g }
    - { name: brown sugar, amount: 45, unit: g }
    - { name: evaporated milk, amount: 60, unit: ml }
    - { name: roasted corn tea, amount: 1, unit: tbsp }
    - { name: sesame seeds, amount: 2, unit: tsp }
    - { name: hot water, amount: 420, unit: ml, note: Boiling }
    - { name: crushed ice, unit: to_taste }
  steps:
    - Toast the sesame seeds in a dry pan for 3 minutes, to a deep brown, and grind them with the roasted corn.
    - Steep them with the ground coffee in the hot water for 8 minutes.
    - Strain through a cloth filter, stir in the brown sugar and cool for 10 minutes.
    - Pour into tall glasses heaped with crushed ice and drizzle the evaporated milk over the top.
  servingTip: It puts out the fire after a plate of pad kra pao.
  info: Thai oliang powder mixes coffee with roasted corn, soybeans and sesame, and if you find a bag it replaces the coffee, corn and seeds here. Strictly, oliang is black, and with evaporated milk it is oliang yok lo.
  illustrationSpec:
    colors: ['#E6CBA2', '#7A4620', '#2E160A']
    texture: creamy
    ice: crushed
    effects: [straw]

- id: yuenyeung
  name: Yuenyeung
  aliases: [Yuanyang, Kopi Cham]
  sourceId: traditional
  tags: [Regional, Milk tea, Hot, Creamy]
  glass: Coffee cup
  servings: 2
  prepMinutes: 12
  ingredients:
    - { name: coffee, amount: 150, unit: ml, note: 'Hot, strong' }
    - { name: Ceylon tea, amount: 12, unit: g }
    - { name: evaporated milk, amount: 110, unit: ml }
    - { name: water, amount: 300, unit: ml }
    - { name: sugar, amount: 4, unit: tsp }
  steps:
    - Simmer the tea in the water, covered, for 5 minutes, until nearly black.
    - Add the evaporated milk and sugar and heat until it steams again.
    - Strain into a pitcher, add the coffee and stir.
    - Pour it into the empty pan and back twice, until smooth and lightly frothy, then fill warm cups.
  servingTip: Serve it the Hong Kong diner way, with peanut butter French toast; it is just as good over ice.
  info: The name refers to mandarin ducks, whose mismatched pairs symbolize a happy marriage. About three parts coffee to seven of milk tea gives you the aroma of one and the smooth grip of the other.
  illustrationSpec:
    colors: ['#C48E58', '#A06634']
    texture: creamy
    effects: [steam]

- id: kapeng-barako
  name: Kapeng Barako
  aliases: [Batangas Coffee]
  sourceId: traditional
  tags: [Regional, Brewed, Hot, Breakfast]
  glass: Mug
  servings: 3
  prepMinutes: 12
  ingredients:
    - { name: ground coffee, amount: 42, unit: g, note: 'Barako (liberica), coarse grind' }
    - { name: muscovado, amount: 2, unit: tbsp }
    - { name: water, amount: 720, unit: ml }
  steps:
    - Boil the water with the muscovado in a saucepan until the lumps have melted.
    - Add the ground coffee and let it bubble over low heat for 1 minute.
    - Cover, take it off the stove and steep for 4 minutes.
    - Pour through a fine strainer into mugs.
  servingTip: Dunk warm pandesal in it, or spoon some over garlic rice as people do in Batangas.
  info: Barako is Philippine liberica, a different species from arabica or robusta, with big beans and a woody aroma that suggests jackfruit and anise. Filipino groceries stock it, and other coffee will not taste the same.
  illustrationSpec:
    colors: ['#58301A', '#26120A']
    texture: clear
    effects: [steam]
