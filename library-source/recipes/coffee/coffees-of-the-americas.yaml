- id: cafe-de-olla
  name: Café de Olla
  sourceId: traditional
  tags: [Regional, Spiced, Brewed, Hot, Sweet]
  glass: Mug
  servings: 4
  prepMinutes: 20
  ingredients:
    - { name: ground coffee, amount: 45, unit: g, note: 'Dark roast, coarse grind' }
    - { name: piloncillo, amount: 80, unit: g }
    - { name: cinnamon stick, amount: 2, unit: piece, note: Mexican canela if possible }
    - { name: water, amount: 1000, unit: ml }
    - { name: cloves, amount: 2, unit: piece, isOptional: true }
    - { name: orange peel, amount: 1, unit: piece, note: Wide strip, isOptional: true }
  steps:
    - Put the water, piloncillo, cinnamon, cloves and orange peel in a pot and bring to a boil.
    - Simmer for 8 minutes, nudging the piloncillo until it has melted and the water is reddish brown.
    - Turn off the heat, stir in the ground coffee and cover for 5 minutes.
    - Ladle through a fine strainer into mugs.
  servingTip: Serve it with conchas or tamales on a cold morning.
  info: Mexico's pot coffee is named for the clay olla it is brewed in. The spices are boiled but the coffee is not, which keeps it mellow. If you use glazed clay, make sure it is labeled lead-free.
  illustrationSpec:
    colors: ['#70391A', '#3A1A0B']
    texture: clear
    glaze: terracotta
    garnishes: [cinnamon-stick]
    effects: [steam]

- id: cafe-cubano
  name: Café Cubano
  aliases: [Cafecito, Cuban Coffee]
  sourceId: traditional
  tags: [Regional, Espresso, Sweet, Hot, After dinner]
  glass: Espresso cup
  servings: 4
  prepMinutes: 10
  ingredients:
    - { name: dark roast ground coffee, amount: 30, unit: g, note: Fine grind }
    - { name: sugar, amount: 3, unit: tbsp }
    - { name: water, amount: 280, unit: ml }
  steps:
    - Load a moka pot with the water, below the safety valve, and the ground coffee, untamped. Set it over medium heat and put the sugar in a small pitcher.
    - Pour the very first drops of coffee onto the sugar, only enough to dampen it, and return the pot to the stove.
    - Beat the sugar hard with a spoon for 2 minutes, until it turns into a pale, sticky cream. Take the pot off when it gurgles.
    - Stir in the rest of the coffee gently and let the foam rise.
    - Pour into tiny cups, giving each its share of foam.
  servingTip: Make the whole pot and hand it around; in Miami, nobody drinks a cafecito alone or without a guava pastelito.
  info: The foam, called espumita, is whipped sugar and not true crema. Too much coffee at the start is the usual failure, so if the paste runs, add sugar and keep beating.
  illustrationSpec:
    colors: ['#4E2712', '#231007']
    texture: cloudy
    topping: crema
    toppingColor: '#D9A864'
    effects: [steam]

- id: cortadito
  name: Cortadito
  sourceId: traditional
  tags: [Regional, Espresso, Sweet, Creamy, Hot]
  glass: Small glass
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: espresso, amount: 60, unit: ml, note: Or moka pot coffee }
    - { name: evaporated milk, amount: 45, unit: ml }
    - { name: sugar, amount: 2, unit: tsp }
  steps:
    - Heat the evaporated milk to about 65°C (150°F) and whisk it until lightly foamy.
    - Moisten the sugar in a small glass with a few drops of the espresso and whip it with a spoon for 1 minute, to a beige paste.
    - Stir in the remaining espresso.
    - Pour the milk in at the edge, so that the sugar foam rides up on top.
  servingTip: Dip pressed, buttered Cuban toast into it at breakfast.
  info: Cuba's answer to the cortado comes already sweetened. Whole milk is common too, but evaporated milk gives a caramel richness that regulars at Miami's coffee windows ask for by name.
  illustrationSpec:
    colors: ['#BC8750', '#8D5626']
    texture: creamy
    topping: foam
    toppingColor: '#E8C896'
    effects: [steam]

- id: cafezinho
  name: Cafezinho
  aliases: [Brazilian Coffee]
  sourceId: traditional
  tags: [Regional, Brewed, Sweet, Hot]
  glass: Espresso cup
  servings: 6
  prepMinutes: 8
  ingredients:
    - { name: ground coffee, amount: 42, unit: g, note: Fine grind }
    - { name: sugar, amount: 36, unit: g }
    - { name: water, amount: 480, unit: ml }
  steps:
    - Heat the water with the sugar until small bubbles stream up from the bottom of the pan.
    - Take it off just short of boiling, tip in the ground coffee and stir for 20 seconds.
    - Pour it all through a damp cloth strainer into a warmed thermos.
    - Serve in the smallest cups you have.
  servingTip: Offer it to anyone who comes through the door, with pão de queijo if there is some in the oven.
  info: The little coffee is Brazil's basic act of hospitality, in homes, shops and offices alike. Sweetening the water before brewing is the old country way, and it gives a strong cup with no rough edges.
  illustrationSpec:
    colors: ['#5B2F16', '#2A1308']
    texture: clear
    effects: [steam]

- id: tinto-campesino
  name: Tinto Campesino
  aliases: [Café Campesino]
  sourceId: traditional
  tags: [Regional, Brewed, Sweet, Hot]
  glass: Coffee cup
  servings: 4
  prepMinutes: 14
  ingredients:
    - { name: ground coffee, amount: 32, unit: g, note: 'Colombian, medium grind' }
    - { name: panela, amount: 45, unit: g, note: Grated }
    - { name: water, amount: 640, unit: ml }
    - { name: cloves, amount: 3, unit: piece, isOptional: true }
  steps:
    - Simmer the panela and cloves in the water for 4 minutes, making a thin, golden aguapanela.
    - Put the ground coffee in a cloth filter over a pot.
    - Let the pan stop bubbling, then pour the sweet water slowly through the coffee.
    - Fill small cups and serve very hot.
  servingTip: Have it at daybreak with an arepa and a slab of fresh white cheese.
  info: In Colombia a tinto is a small black coffee, not a red wine, and the farmhouse kind is brewed with panela water. It is lighter and less spiced than café de olla, so that you can drink several in a day.
  illustrationSpec:
    colors: ['#7F441C', '#44200C']
    texture: clear
    effects: [steam]

- id: lagrima
  name: Lágrima
  sourceId: traditional
  tags: [Regional, Latte, Hot, Creamy]
  glass: Small glass
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: milk, amount: 135, unit: ml }
    - { name: espresso, amount: 15, unit: ml }
    - { name: sugar, unit: to_taste, isOptional: true }
  steps:
    - Steam the milk to 65°C (150°F) with a soft, shallow foam, and nearly fill a small glass.
    - Let the espresso fall into the middle from a spoon, just enough to turn the milk ivory.
    - Serve unstirred, with the sugar on the side.
  servingTip: It belongs to the late-afternoon merienda, with a couple of sticky medialunas.
  info: Lágrima means teardrop, which is how much coffee a Buenos Aires waiter puts in. It is the order for someone who wants to keep the table and the conversation without another real coffee.
  illustrationSpec:
    colors: ['#DFC29A', '#F7EEDF']
    texture: creamy
    topping: foam
    effects: [steam]

- id: cafe-chorreado
  name: Café Chorreado
  aliases: [Chorreador Coffee]
  sourceId: traditional
  tags: [Regional, Brewed, Hot, Breakfast]
  glass: Mug
  servings: 2
  prepMinutes: 8
  ingredients:
    - { name: ground coffee, amount: 32, unit: g, note: Medium-fine grind }
    - { name: water, amount: 480, unit: ml }
  steps:
    - Rinse the cloth bag, wring it out and hang it in its wooden stand over an enamel pot.
    - Spoon in the ground coffee. Boil the water and let it rest for 30 seconds.
    - Pour a thin stream into the center, pausing whenever the foam nears the top, so that it all runs through in about 3 minutes.
    - Let the bag finish dripping without squeezing it, and pour.
  servingTip: Drink it with gallo pinto in the morning, or with a cheese tortilla when the afternoon rain starts.
  info: Costa Rica's chorreador is just a cotton bag on a stand, and it gives more body than paper with none of the grit of a press. Wash the bag without soap and dry it fully, or it will taste musty.
  illustrationSpec:
    colors: ['#78411D', '#3D1D0C']
    texture: clear
    effects: [steam]

- id: swedish-egg-coffee
  name: Swedish Egg Coffee
  aliases: [Church Basement Coffee]
  sourceId: traditional
  tags: [Regional, Brewed, Hot, Brunch]
  glass: Glass mug
  servings: 8
  prepMinutes: 25
  ingredients:
    - { name: ground coffee, amount: 90, unit: g, note: Coarse grind }
    - { name: egg, amount: 50, unit: g, note: Beaten }
    - { name: water, amount: 1800, unit: ml }
    - { name: cold water, amount: 240, unit: ml, note: For settling }
  steps:
    - Put the water on to boil in a roomy pot.
    - Mix the ground coffee with the egg and a splash of the cold water, until it looks like damp potting soil.
    - Scrape it into the pot and boil gently for 4 minutes, stirring down the foam. The egg will cook and bind the grounds into a raft.
    - Take it off the heat, add the remaining cold water and wait 8 minutes for the raft to sink.
    - Pour the clear coffee off through a fine strainer.
  servingTip: Make it for a crowd, with a pan of lemon bars or a braid of cardamom bread.
  info: Scandinavian Americans made this the coffee of Lutheran church suppers across the upper Midwest. The egg traps silt and bitterness as it does in a consommé, leaving an amber, very mild brew that does not taste of egg.
  illustrationSpec:
    colors: ['#B56C2A', '#743813']
    texture: clear
    effects: [steam]

- id: coffee-milk
  name: Coffee Milk
  sourceId: traditional
  tags: [Regional, Iced, Sweet, Creamy]
  glass: Tumbler
  servings: 1
  prepMinutes: 2
  ingredients:
    - { name: coffee syrup, amount: 37.5, unit: ml }
    - { name: milk, amount: 270, unit: ml, note: Very cold }
  steps:
    - Pour the milk into a chilled glass.
    - Get it spinning with a long spoon, then run the coffee syrup into the whirl.
    - Keep stirring for 10 seconds, until it is an even beige with no dark ring at the bottom.
  servingTip: In Providence it washes down hot wieners with meat sauce and onions.
  info: Rhode Island made this its official state drink in 1993. Think of chocolate milk with coffee in the chocolate's place, sweet and mild. Ice would thin it, so the milk has to be very cold.
  illustrationSpec:
    colors: ['#E6CDAA', '#D1AC7E']
    texture: creamy
    effects: [straw]
